import { OperationError } from '@cuelight/domain/errors';
import type { CallableRequest } from 'firebase-functions/https';
import type { CallerByAccessLevel } from './implementOperation';

function requireAuth(request: CallableRequest) {
  if (!request.auth) throw new OperationError('unauthenticated', 'Request has no ID token');
  return request.auth;
}

export function identifyPublicCaller(request: CallableRequest): CallerByAccessLevel['public'] {
  // Google's front end appends the peer address; earlier entries are whatever the client sent.
  const forwardedAddress = request.rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { ipAddress: forwardedAddress ?? request.rawRequest.ip ?? 'unknown' };
}

export function identifyAudienceCaller(request: CallableRequest): CallerByAccessLevel['audience'] {
  return { ...identifyPublicCaller(request), uid: requireAuth(request).uid };
}

export function identifyPresenter(request: CallableRequest): CallerByAccessLevel['presenter'] {
  const { uid, token } = requireAuth(request);
  if (!token.email) {
    throw new OperationError('permissionDenied', `uid ${uid} has no e-mail, so it is no presenter`);
  }
  return {
    ...identifyPublicCaller(request),
    uid,
    email: token.email,
    signedInAtMs: token.auth_time * 1000,
  };
}
