import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@cuelight/domain/application';
import { OperationError } from '@cuelight/domain/errors';
import * as z from 'zod';
import { getAppStoreConfiguration } from './storeConfiguration';
import {
  createStoreOutageError,
  getAccess,
  isProProduct,
  STORE_TIMEOUT_MS,
  type Subscription,
} from './subscriptions';

type AppStoreConfiguration = NonNullable<ReturnType<typeof getAppStoreConfiguration>>;

const UNKNOWN_TRANSACTION_ERRORS: number[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

/** Apple's client for one environment, with a configured address and a timeout. */
class AppStoreClient extends AppStoreServerAPIClient {
  readonly verifier: SignedDataVerifier;

  constructor(
    { privateKey, keyId, issuerId, rootCertificate, appId }: AppStoreConfiguration,
    environment: Environment,
    private readonly apiUrl: string,
  ) {
    super(privateKey, keyId, issuerId, APPLICATION_ID, environment);
    const checksRevocation = environment === Environment.PRODUCTION;
    this.verifier = new SignedDataVerifier(
      [rootCertificate],
      checksRevocation,
      environment,
      APPLICATION_ID,
      appId,
    );
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const response = fetch(`${this.apiUrl}${path}?${query}`, { method, body, headers, signal });
    // The base class declares node-fetch 2's Response, of which it uses ok, status and json().
    return response as unknown as ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;
  }
}

/** Production comes first. App Review and TestFlight buy in the sandbox, with the same build. */
function createClients(): AppStoreClient[] {
  const configuration = getAppStoreConfiguration();
  if (!configuration) {
    throw new OperationError('storeUnavailable', 'No APP_STORE_*_API_URL is set');
  }
  const endpoints = [
    { environment: Environment.PRODUCTION, url: configuration.productionUrl },
    { environment: Environment.SANDBOX, url: configuration.sandboxUrl },
  ];
  return endpoints.flatMap(({ environment, url }) =>
    url ? [new AppStoreClient(configuration, environment, url)] : [],
  );
}

async function parseSubscription(
  { verifier }: AppStoreClient,
  item: LastTransactionsItem,
): Promise<Subscription | null> {
  const { originalTransactionId, status, signedTransactionInfo, signedRenewalInfo } =
    lastTransactionSchema.parse(item);
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (!isProProduct(transaction.productId)) return null;

  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const expiresAtMs = isInGracePeriod
    ? (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate
    : (transaction.revocationDate ?? transaction.expiresDate);
  return {
    id: originalTransactionId,
    accountToken: transaction.appAccountToken?.toLowerCase() || null,
    ...getAccess(status === Status.ACTIVE || isInGracePeriod, z.number().parse(expiresAtMs)),
  };
}

async function findInEnvironment(
  client: AppStoreClient,
  transactionId: string,
): Promise<Subscription | null> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(transactionId);
  const items = groups.flatMap((group) => group.lastTransactions ?? []);
  const subscriptions = await Promise.all(items.map((item) => parseSubscription(client, item)));
  // The reply lists every subscription that this customer has had in the app.
  const [longestSubscription] = subscriptions
    .filter((subscription) => subscription !== null)
    .sort((first, second) => (second.endsAtMs ?? 0) - (first.endsAtMs ?? 0));
  return longestSubscription ?? null;
}

function isUnknownTransaction(error: unknown): boolean {
  return error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError ?? 0);
}

/** Null if the store knows no Pro subscription with this transaction. */
export async function findSubscription(transactionId: string): Promise<Subscription | null> {
  // Apple's client puts the id into the URL unescaped.
  if (!/^\d{1,30}$/.test(transactionId)) return null;
  // A failure does not skip the sandbox: production answers 401 until the app's first release.
  const failures: unknown[] = [];
  for (const client of createClients()) {
    try {
      const subscription = await findInEnvironment(client, transactionId);
      if (subscription) return subscription;
    } catch (error) {
      if (!isUnknownTransaction(error)) failures.push(error);
    }
  }
  if (failures.length > 0) throw createStoreOutageError('appStore', failures[0]);
  return null;
}

function isRejectedSignature(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** Null unless Apple signed `signedPayload` for this app. A test notification has no transaction. */
export async function verifyNotification(
  signedPayload: string,
): Promise<{ transactionId: string | undefined } | null> {
  for (const { verifier } of createClients()) {
    try {
      const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
      const transaction = data?.signedTransactionInfo
        ? await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)
        : undefined;
      return { transactionId: transaction?.originalTransactionId };
    } catch (error) {
      if (!isRejectedSignature(error)) throw createStoreOutageError('appStore', error);
    }
  }
  return null;
}
