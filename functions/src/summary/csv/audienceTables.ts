import { leadSchema } from '@cuelight/domain/leads';
import { questionSchema } from '@cuelight/domain/questions';
import { COUNTED_REACTION_KINDS } from '@cuelight/domain/reactions';
import type { Session } from '@cuelight/domain/sessions';
import { queryDocuments } from '../../core/documents';
import { getAdminFirestore } from '../../core/firebaseAdmin';
import { getSessionCollection } from '../../sessions/sessionLookup';
import { buildSummary } from '../buildSummary';
import { listFeedback } from '../feedback';
import type { CsvLabels } from './csvLabels';
import { formatPhoneCell, type CsvCell } from './formatCsv';

export async function buildQuestionsTable(
  session: Session,
  labels: CsvLabels,
): Promise<CsvCell[][]> {
  const query = getSessionCollection(session.id, 'questions').orderBy('createdAt');
  const questions = await queryDocuments(questionSchema, query);
  return [
    [labels.question, labels.name, labels.upvotes, labels.status, labels.slide, labels.time],
    ...questions.map((question) => [
      question.text,
      question.authorName,
      question.upvotes,
      labels[question.state],
      question.slideIndex === null ? null : question.slideIndex + 1,
      new Date(question.createdAt),
    ]),
  ];
}

/** A null `sessionId` gives the leads of all the owner's sessions. */
export async function buildLeadsTable(
  { ownerId, sessionId }: { ownerId: string; sessionId: string | null },
  labels: CsvLabels,
): Promise<CsvCell[][]> {
  const ownLeads = getAdminFirestore().collection('leads').where('ownerId', '==', ownerId);
  const query = sessionId === null ? ownLeads : ownLeads.where('sessionId', '==', sessionId);
  const leads = await queryDocuments(leadSchema, query);
  return [
    [
      labels.name,
      labels.email,
      labels.phone,
      labels.session,
      labels.consentText,
      labels.consentedAt,
    ],
    ...leads
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((lead) => [
        lead.name,
        lead.email,
        lead.phone && formatPhoneCell(lead.phone),
        lead.sessionTitle,
        lead.consentText,
        new Date(lead.consentedAt),
      ]),
  ];
}

export async function buildFeedbackTable(
  session: Session,
  labels: CsvLabels,
): Promise<CsvCell[][]> {
  const feedback = await listFeedback(session.id);
  return [
    [labels.rating, labels.comment, labels.time],
    ...feedback.map(({ rating, comment, createdAt }) => [rating, comment, new Date(createdAt)]),
  ];
}

export async function buildSlidesTable(session: Session, labels: CsvLabels): Promise<CsvCell[][]> {
  const { slides } = await buildSummary(session);
  return [
    [
      labels.slide,
      labels.seconds,
      labels.audience,
      labels.questions,
      labels.responses,
      ...COUNTED_REACTION_KINDS.map((kind) => labels[kind]),
    ],
    ...slides.map((slide) => [
      slide.index + 1,
      Math.round(slide.durationMs / 1000),
      slide.audienceCount,
      slide.questionCount,
      slide.responseCount,
      ...COUNTED_REACTION_KINDS.map((kind) => slide.reactionCounts[kind]),
    ]),
  ];
}
