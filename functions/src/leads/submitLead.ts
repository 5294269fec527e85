import { LEAD_CONSENT_TEXT } from '@cuelight/domain/consent';
import { leadSchema } from '@cuelight/domain/leads';
import { submitLeadOperation } from '@cuelight/domain/operations/leads';
import { Timestamp } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { deriveDocumentId, findDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { assertIsNotBlocked, findParticipant } from '../sessions/presence';
import { getSessionByCode } from '../sessions/sessionLookup';

export const MAX_LEAD_SUBMISSIONS_PER_MINUTE = 10;

export const submitLead = implementOperation(
  submitLeadOperation,
  async ({ code, language, lead }, caller) => {
    await consumeRateLimit({
      key: `submitLead/${caller.uid}`,
      maxRequestCount: MAX_LEAD_SUBMISSIONS_PER_MINUTE,
      windowMs: 60_000,
    });
    const session = await getSessionByCode(code);
    assertIsNotBlocked(await findParticipant(session.id, caller.uid));

    const leads = getAdminFirestore().collection('leads');
    const ownReference = leads.doc(deriveDocumentId(session.id, caller.uid));
    const ownLead = await findDocument(leadSchema, ownReference.path);
    const now = Timestamp.now();
    const consentFields = { consentText: LEAD_CONSENT_TEXT[language], consentedAt: now };

    if (ownLead === null && lead.email !== null) {
      const sameEmail = leads.where('sessionId', '==', session.id).where('email', '==', lead.email);
      const [earlierLead] = await queryDocuments(leadSchema, sameEmail.limit(1));
      // The same address from another browser. It may be someone else, so nothing is replaced.
      if (earlierLead) {
        await leads
          .doc(earlierLead.id)
          .update({ ...consentFields, phone: earlierLead.phone ?? lead.phone });
        return {};
      }
    }

    await ownReference.set({
      ...lead,
      ...consentFields,
      ownerId: session.ownerId,
      sessionId: session.id,
      sessionTitle: session.title,
      createdAt: ownLead ? Timestamp.fromMillis(ownLead.createdAt) : now,
    });
    return {};
  },
);
