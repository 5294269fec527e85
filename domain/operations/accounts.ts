import { defineOperation, emptySchema } from './defineOperation';

export const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

/**
 * Closes the caller's account, sessions and share links, and queues the removal of its data.
 * Idempotent. Fails with `recentSignInRequired` after `MAX_SIGN_IN_AGE_MS`.
 */
export const deleteAccountOperation = defineOperation({
  name: 'deleteAccount',
  access: 'presenter',
  input: emptySchema,
  output: emptySchema,
});
