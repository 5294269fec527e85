import {
  firebaseVariablesSchema,
  getFirebaseOptions,
  parseBuildVariables,
  requiredVariableSchema,
} from '@cuelight/domain/buildVariables';
import * as z from 'zod';

// These use patterns because React Native's URL class, which z.url() relies on, accepts any text.
const variablesSchema = firebaseVariablesSchema.extend({
  CUELIGHT_MEDIA_ORIGIN: requiredVariableSchema.pipe(
    z.string().regex(/^https:\/\/[\w.-]+(:\d+)?\/?$/, 'must be an https origin'),
  ),
  CUELIGHT_WEB_HOST: requiredVariableSchema.pipe(
    z.string().regex(/^[\w.-]+$/, 'must be a host name without a scheme or path'),
  ),
});

/** Reads the production configuration, and throws an error that names each invalid variable. */
export function parseAppConfiguration(environment: Record<string, string | undefined>) {
  const variables = parseBuildVariables('app', variablesSchema, environment);
  return {
    firebaseOptions: getFirebaseOptions(variables),
    mediaUrl: variables.CUELIGHT_MEDIA_ORIGIN.replace(/\/$/, ''),
    webUrl: `https://${variables.CUELIGHT_WEB_HOST}`,
  };
}
