import * as z from 'zod';
import {
  firebaseVariablesSchema,
  getFirebaseOptions,
  parseBuildVariables,
  requiredVariableSchema,
} from '../../domain/buildVariables';
import type { WebConfiguration } from '../src/shared/WebEnvironment';

const variablesSchema = firebaseVariablesSchema.extend({
  CUELIGHT_MEDIA_ORIGIN: requiredVariableSchema.pipe(
    z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  ),
  CUELIGHT_OPERATOR_NAME: requiredVariableSchema,
  CUELIGHT_OPERATOR_EMAIL: requiredVariableSchema.pipe(z.email('must be an e-mail address')),
});

/** Reads the production configuration, and throws an error that names each invalid variable. */
export function parseWebConfiguration(
  environment: Record<string, string | undefined>,
): WebConfiguration {
  const variables = parseBuildVariables('web', variablesSchema, environment);
  return {
    firebaseOptions: getFirebaseOptions(variables),
    mediaUrl: variables.CUELIGHT_MEDIA_ORIGIN.replace(/\/$/, ''),
    operator: {
      name: variables.CUELIGHT_OPERATOR_NAME,
      email: variables.CUELIGHT_OPERATOR_EMAIL,
    },
  };
}
