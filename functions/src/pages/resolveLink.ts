import { deckSchema, publicSlideSchema } from '@cuelight/domain/decks';
import {
  getDeckPath,
  getPollSetPath,
  getSessionDocumentPath,
} from '@cuelight/domain/firestorePaths';
import type { LinkState } from '@cuelight/domain/linkStates';
import { pollSetSchema } from '@cuelight/domain/polls';
import { hasSessionEnded, type Session } from '@cuelight/domain/sessions';
import * as z from 'zod';
import { findDocument } from '../core/documents';
import { findSharedRecordingOfSession } from '../recordings/sharedRecordings';
import { countPresentParticipants } from '../sessions/audienceCounts';
import { findLiveSession, findSessionByCode } from '../sessions/sessionLookup';
import type { Link } from './parseLinkPath';

const permanentLinkSchema = z.object({ pollSetId: z.string() });

async function getSessionState(session: Session): Promise<LinkState> {
  const { code, title, identityRequirement, pageCount } = session;
  if (hasSessionEnded(session, Date.now())) {
    return {
      kind: 'ended',
      code,
      title,
      recording: await findSharedRecordingOfSession(session.id),
    };
  }
  const isFull = (await countPresentParticipants(session.id)) >= session.audienceLimit;
  const isSlideShown = !isFull && identityRequirement === 'none' && !session.isScreenBlank;
  const slide = isSlideShown ? session.slide : null;
  return { kind: 'live', code, title, identityRequirement, isFull, pageCount, slide };
}

/** Once the talk has ended, replacing or deleting the deck removes its images. */
async function isRevisionCurrent({ deckId, revisionId }: Session): Promise<boolean> {
  const deck = deckId === null ? null : await findDocument(deckSchema, getDeckPath(deckId));
  return deck?.revisionId === revisionId;
}

async function getSlideState(session: Session, slideIndex: number): Promise<LinkState> {
  const { code, title, pageCount } = session;
  const isLive = !hasSessionEnded(session, Date.now());
  const isShared = session.isSlideSharingEnabled && (isLive || (await isRevisionCurrent(session)));
  const slidePath = getSessionDocumentPath(session.id, 'shownSlides', slideIndex);
  const slide = isShared ? await findDocument(publicSlideSchema, slidePath) : null;
  return slide
    ? { kind: 'slide', code, title, isLive, pageCount, slide }
    : { kind: 'slideUnavailable', code };
}

async function getPermanentLinkState(slug: string): Promise<LinkState> {
  const link = await findDocument(permanentLinkSchema, `permanentLinks/${slug}`);
  if (!link) return { kind: 'unknownLink' };

  const session = await findLiveSession(link.pollSetId);
  if (session && !hasSessionEnded(session, Date.now())) return getSessionState(session);

  // A deck's poll set has the deck's id, and only the deck follows a rename.
  const titledDocument =
    (await findDocument(deckSchema, getDeckPath(link.pollSetId))) ??
    (await findDocument(pollSetSchema, getPollSetPath(link.pollSetId)));
  return titledDocument
    ? { kind: 'waiting', title: titledDocument.title }
    : { kind: 'unknownLink' };
}

export async function resolveLink(link: Link | null): Promise<LinkState> {
  if (link === null) return { kind: 'unknownLink' };
  if (link.kind === 'permanent') return getPermanentLinkState(link.slug);

  const session = await findSessionByCode(link.code);
  if (!session) return { kind: 'unknownCode' };
  return link.kind === 'slide' ? getSlideState(session, link.slideIndex) : getSessionState(session);
}
