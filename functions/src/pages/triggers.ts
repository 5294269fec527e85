import { LINK_STATE_PATH_PREFIX, type LinkState } from '@cuelight/domain/linkStates';
import type { Response } from 'express';
import { onRequest } from 'firebase-functions/https';
import { getWebUrl } from '../core/configuration';
import { createLinkPageContent } from './createLinkPageContent';
import { createPageHandler } from './createPageHandler';
import { parseLinkPath } from './parseLinkPath';
import { resolveLink } from './resolveLink';
import { sendPage } from './sendPage';

export { slidePreview } from './slidePreview';

// A whole room polls the waiting and ended states, which Hosting's cache answers for a moment.
const LINK_STATE_CACHE_CONTROL = 'public, max-age=0, s-maxage=3';

const isLinkStatePath = (path: string) => path.startsWith(`${LINK_STATE_PATH_PREFIX}/`);

function loadLinkState(path: string): Promise<LinkState> {
  const linkPath = isLinkStatePath(path) ? path.slice(LINK_STATE_PATH_PREFIX.length) : path;
  return resolveLink(parseLinkPath(linkPath));
}

async function sendLinkState(response: Response, state: LinkState, path: string): Promise<void> {
  if (isLinkStatePath(path)) {
    response.set('Cache-Control', LINK_STATE_CACHE_CONTROL).json(state);
    return;
  }
  const isUnknown = state.kind === 'unknownCode' || state.kind === 'unknownLink';
  const content = createLinkPageContent(state, getWebUrl() + path);
  await sendPage(response, 'audience', content, isUnknown ? 404 : 200);
}

/** Serves session, slide and permanent links. A room opens one within seconds, so it stays warm. */
export const audiencePage = onRequest(
  { memory: '512MiB', minInstances: 1 },
  createPageHandler({ loadData: loadLinkState, sendData: sendLinkState }),
);
