import { linkStateSchema } from '@cuelight/domain/linkStates';
import {
  createPermanentLinkOperation,
  deleteDeckOperation,
} from '@cuelight/domain/operations/decks';
import { describe, expect, it } from 'vitest';
import { changeSettings, startTalk } from '../../../test/support/audienceSessions';
import { updateSessionAsServer } from '../../../test/support/liveServer';
import { endSession, getSession } from '../../../test/support/sessions';
import { testStack } from '../../../test/support/testStack';

const fetchPage = (path: string) => fetch(testStack.webUrl + path);

async function fetchState(path: string) {
  return linkStateSchema.parse(await (await fetchPage(`/link-state${path}`)).json());
}

describe('a session link', () => {
  it('has the current slide and a preview in one uncached reply, without the session id', async () => {
    const talk = await startTalk({ pageCount: 1, title: 'Tea & biscuits' });

    const response = await fetchPage(talk.joinPath);

    const html = await response.text();
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(html).toContain(`${(await getSession(talk)).slide?.imagePath}-960.webp 960w`);
    expect(html).toContain('<meta property="og:title" content="Tea &amp; biscuits">');
    expect(html).not.toContain(talk.sessionId);
  });

  it.each([
    ['the session is full', { audienceLimit: 0 }],
    ['a name is required', { identityRequirement: 'name' }],
    ['the screen is blank', { isScreenBlank: true }],
  ])('withholds the slide when %s', async (_, fields) => {
    const talk = await startTalk({ pageCount: 1 });
    await updateSessionAsServer(talk, fields);

    expect(await fetchState(talk.joinPath)).toMatchObject({ kind: 'live', slide: null });
  });

  it('is a 404 that Hosting does not cache when the code is unknown', async () => {
    const response = await fetchPage('/j/ZZZZZZ');

    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });
});

describe('a slide link', () => {
  it('previews the slide as a JPEG, also after the talk', async () => {
    const talk = await startTalk({ pageCount: 1 });
    await endSession(talk.presenter, talk);

    const html = await (await fetchPage(`/s/${talk.code}/1`)).text();

    const imageUrl = /property="og:image" content="(.*?\.jpg)"/.exec(html)?.[1] ?? '';
    expect((await fetch(imageUrl)).headers.get('content-type')).toBe('image/jpeg');
  });

  it('has no preview image of a slide that the presenter has not shown', async () => {
    const talk = await startTalk({ pageCount: 2 });

    expect((await fetchPage(`/slide-preview/${talk.code}/2.jpg`)).status).toBe(404);
  });

  it('does not reveal a slide that the presenter has not shown', async () => {
    const talk = await startTalk({ pageCount: 2 });

    expect(await fetchState(`/s/${talk.code}/2`)).toMatchObject({ kind: 'slideUnavailable' });
  });

  it('stops working when slide sharing is turned off', async () => {
    const talk = await startTalk({ pageCount: 1 });
    await changeSettings(talk, { isSlideSharingEnabled: false });

    expect(await fetchState(`/s/${talk.code}/1`)).toMatchObject({ kind: 'slideUnavailable' });
  });

  it('stops working when the deck of an ended talk is deleted', async () => {
    const talk = await startTalk({ pageCount: 1 });
    await endSession(talk.presenter, talk);
    await talk.presenter.call(deleteDeckOperation, { deckId: talk.pollSetId });

    expect(await fetchState(`/s/${talk.code}/1`)).toMatchObject({ kind: 'slideUnavailable' });
  });
});

describe('a permanent link', () => {
  it('leads to the live session, and waits again once that has ended', async () => {
    const talk = await startTalk({ pageCount: 0, title: 'Team retro' });
    const { presenter, pollSetId } = talk;
    const { slug } = await presenter.call(createPermanentLinkOperation, { pollSetId });
    expect(await fetchState(`/p/${slug}`)).toMatchObject({ kind: 'live', code: talk.code });

    await endSession(presenter, talk);

    expect(await fetchState(`/p/${slug}`)).toEqual({ kind: 'waiting', title: 'Team retro' });
  });
});
