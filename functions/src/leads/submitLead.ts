import { LEAD_CONSENT_TEXT } from '@cuelight/domain/consent';
import { leadSchema, type Lead } from '@cuelight/domain/leads';
import { submitLeadOperation } from '@cuelight/domain/operations/leads';
import { Timestamp } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { deriveDocumentId, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { assertIsNotBlocked, findParticipant } from '../sessions/presence';
import { getSessionByCode } from '../sessions/sessionLookup';

export const MAX_LEAD_SUBMISSIONS_PER_MINUTE = 10;

type Contact = Pick<Lead, 'name' | 'email' | 'phone'>;

/** A correction keeps at least one field; a second person on the same device keeps none. */
function isSamePerson(first: Contact, second: Contact): boolean {
  const fields = ['name', 'email', 'phone'] as const;
  return fields.some((field) => first[field] !== null && first[field] === second[field]);
}

function hasPhoneConflict(first: Contact, second: Contact): boolean {
  return first.phone !== null && second.phone !== null && first.phone !== second.phone;
}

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
    const submitterId = deriveDocumentId(session.id, caller.uid);
    const submittedLeads = await queryDocuments(
      leadSchema,
      leads.where('submitterId', '==', submitterId),
    );
    const ownLead = submittedLeads.find((storedLead) => isSamePerson(storedLead, lead)) ?? null;
    const now = Timestamp.now();
    const consentFields = { consentText: LEAD_CONSENT_TEXT[language], consentedAt: now };

    if (ownLead === null && lead.email !== null) {
      const sameEmail = leads.where('sessionId', '==', session.id).where('email', '==', lead.email);
      // Another browser may be someone else's, so it replaces nothing. A conflicting phone number
      // becomes a second lead.
      const earlierLead = (await queryDocuments(leadSchema, sameEmail)).find(
        (storedLead) => !hasPhoneConflict(storedLead, lead),
      );
      if (earlierLead) {
        await leads
          .doc(earlierLead.id)
          .update({ ...consentFields, phone: earlierLead.phone ?? lead.phone });
        return {};
      }
    }

    const leadId = ownLead?.id ?? deriveDocumentId(submitterId, JSON.stringify(lead));
    await leads.doc(leadId).set({
      ...lead,
      ...consentFields,
      submitterId,
      ownerId: session.ownerId,
      sessionId: session.id,
      sessionTitle: session.title,
      createdAt: ownLead ? Timestamp.fromMillis(ownLead.createdAt) : now,
    });
    return {};
  },
);
