import { LINK_STATE_PATH_PREFIX } from '@cuelight/domain/linkStates';
import { onRequest } from 'firebase-functions/https';
import { getWebUrl } from '../core/configuration';
import { createLinkPageContent } from './createLinkPageContent';
import { parseLinkPath } from './parseLinkPath';
import { resolveLink } from './resolveLink';
import { sendPage } from './sendPage';

// A whole room polls the waiting and ended states, which Hosting's cache answers for a moment.
const LINK_STATE_CACHE_CONTROL = 'public, max-age=0, s-maxage=3';

/** Serves session, slide and permanent links. A room opens one within seconds, so it stays warm. */
export const audiencePage = onRequest(
  { memory: '512MiB', minInstances: 1 },
  async ({ path }, response) => {
    if (path.startsWith(`${LINK_STATE_PATH_PREFIX}/`)) {
      const state = await resolveLink(parseLinkPath(path.slice(LINK_STATE_PATH_PREFIX.length)));
      response.set('Cache-Control', LINK_STATE_CACHE_CONTROL).json(state);
      return;
    }
    const state = await resolveLink(parseLinkPath(path));
    const isUnknown = state.kind === 'unknownCode' || state.kind === 'unknownLink';
    const content = createLinkPageContent(state, getWebUrl() + path);
    await sendPage(response, 'audience', content, isUnknown ? 404 : 200);
  },
);
