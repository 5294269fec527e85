import { mediaSecretSchema } from '@cuelight/domain/mediaTokens';
import * as z from 'zod';

const MEBIBYTE = 1024 * 1024;

const countSchema = z.coerce.number().int().nonnegative();

const environmentSchema = z.object({
  MEDIA_HOST: z.string().min(1).default('127.0.0.1'),
  MEDIA_PORT: countSchema.max(65_535),
  MEDIA_DATA_DIRECTORY: z.string().min(1),
  MEDIA_SECRET: mediaSecretSchema,
  MEDIA_TRUSTED_PROXY_COUNT: countSchema.default(0),
  MEDIA_RESERVED_DISK_BYTES: countSchema.default(256 * MEBIBYTE),
  MEDIA_MAX_FILE_BYTES: countSchema.positive().default(2048 * MEBIBYTE),
  // A venue shares one address: this allows 1,000 people one image a second each.
  MEDIA_ADDRESS_REQUESTS_PER_MINUTE: countSchema.positive().default(60_000),
  MEDIA_UPLOAD_REQUESTS_PER_MINUTE: countSchema.positive().default(3_000),
});

/** Throws an error that names each missing or invalid variable. The secret has no default. */
export function parseConfiguration(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid media server configuration:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    host: variables.MEDIA_HOST,
    port: variables.MEDIA_PORT,
    dataDirectory: variables.MEDIA_DATA_DIRECTORY,
    secret: variables.MEDIA_SECRET,
    trustedProxyCount: variables.MEDIA_TRUSTED_PROXY_COUNT,
    reservedDiskBytes: variables.MEDIA_RESERVED_DISK_BYTES,
    maxFileBytes: variables.MEDIA_MAX_FILE_BYTES,
    addressRequestsPerMinute: variables.MEDIA_ADDRESS_REQUESTS_PER_MINUTE,
    uploadRequestsPerMinute: variables.MEDIA_UPLOAD_REQUESTS_PER_MINUTE,
  };
}

export type Configuration = ReturnType<typeof parseConfiguration>;
