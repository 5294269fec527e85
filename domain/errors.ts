export const ERROR_CODES = [
  // Any operation
  'unauthenticated',
  'permissionDenied',
  'invalidInput',
  'notFound',
  'rateLimited',
  'unavailable',
  'internal',
  // Plans and purchases
  'proPlanRequired',
  'deckLimitReached',
  'fileTooLarge',
  'purchaseInvalid',
  'purchaseBelongsToAnotherAccount',
  'storeUnavailable',
  // Accounts
  'signInCodeInvalid',
  'recentSignInRequired',
  // Decks and media
  'deckNotReady',
  'uploadIncomplete',
  'storageFull',
  'videoNotAvailable',
  // Sessions
  'unknownCode',
  'sessionEnded',
  'sessionFull',
  'identityRequired',
  'presenceExpired',
  'participantBlocked',
  'pairingCodeInvalid',
  'pollSetEmpty',
  'surveyTooLong',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** A failure that a client can explain: `code` selects the user's text, `message` is for logs. */
export class OperationError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'OperationError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof OperationError ? error.code : 'internal';
}
