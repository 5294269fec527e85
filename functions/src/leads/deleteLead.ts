import { leadSchema } from '@cuelight/domain/leads';
import { deleteLeadOperation } from '@cuelight/domain/operations/leads';
import { findDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';

/** Succeeds without effect if the caller has no such lead, so that a retry succeeds. */
export const deleteLead = implementOperation(deleteLeadOperation, async ({ leadId }, caller) => {
  const reference = getAdminFirestore().collection('leads').doc(leadId);
  const lead = await findDocument(leadSchema, reference.path);
  if (lead?.ownerId === caller.uid) await reference.delete();
  return {};
});
