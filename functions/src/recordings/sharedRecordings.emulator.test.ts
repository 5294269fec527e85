import { getRecordingUrl } from '@cuelight/domain/links';
import { getAudioSegmentPath } from '@cuelight/domain/mediaPaths';
import {
  deleteRecordingOperation,
  getSharedRecordingOperation,
  hasRecordingOperation,
  requestRenderOperation,
  shareRecordingOperation,
  stopSharingRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../../test/support/clients';
import { createPresenter } from '../../../test/support/presenters';
import {
  createReadyRecording,
  getRecording,
  shareRecording,
  startRecordableSession,
  uploadRecording,
} from '../../../test/support/recordings';
import { testStack } from '../../../test/support/testStack';
import { getMediaFileSize } from '../media/mediaClient';
import { findSharedRecordingOfSession } from './sharedRecordings';

async function createSharedRecording(title?: string) {
  const { presenter, deck, session } = await startRecordableSession({ pageCount: 1, title });
  const recordingId = await createReadyRecording(presenter, session, deck);
  const shareSlug = await shareRecording(presenter, recordingId);
  return { presenter, session, recordingId, shareSlug };
}

function getSharedRecording(shareSlug: string) {
  return createClient().call(getSharedRecordingOperation, { shareSlug });
}

function fetchPage(shareSlug: string) {
  return fetch(getRecordingUrl(testStack.webUrl, shareSlug));
}

describe('sharing a recording', () => {
  it('gives anyone with the link a video URL that works only with its signature', async () => {
    const { shareSlug } = await createSharedRecording();

    const { videoUrl } = await getSharedRecording(shareSlug);

    expect((await fetch(videoUrl)).ok).toBe(true);
    expect((await fetch(videoUrl.replace(/\?.*/, ''))).ok).toBe(false);
  });

  it('keeps one link when it is shared twice', async () => {
    const { presenter, recordingId, shareSlug } = await createSharedRecording();

    expect(await shareRecording(presenter, recordingId)).toBe(shareSlug);
  });

  it('never revives a link that was stopped', async () => {
    const { presenter, recordingId, shareSlug } = await createSharedRecording();

    await presenter.call(stopSharingRecordingOperation, { recordingId });
    await shareRecording(presenter, recordingId);

    await expect(getSharedRecording(shareSlug)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('offers it on the ended page only while it is shared', async () => {
    const { presenter, session, recordingId, shareSlug } = await createSharedRecording();
    expect(await findSharedRecordingOfSession(session.sessionId)).toMatchObject({ shareSlug });

    await presenter.call(stopSharingRecordingOperation, { recordingId });

    expect(await findSharedRecordingOfSession(session.sessionId)).toBeNull();
  });

  it('is refused before the video is ready', async () => {
    const { presenter, session } = await startRecordableSession({ pageCount: 1 });
    const recordingId = await uploadRecording(presenter, session);

    await expect(shareRecording(presenter, recordingId)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('serves a link preview with the poster, in which the title stays text', async () => {
    const { shareSlug } = await createSharedRecording('</script><b>"Q3"');
    const { posterUrl } = await getSharedRecording(shareSlug);

    const html = await (await fetchPage(shareSlug)).text();

    expect(html).toContain(`property="og:image" content="${posterUrl}"`);
    expect(html).toContain('og:title" content="&lt;/script&gt;&lt;b&gt;&quot;Q3&quot;"');
    expect(html).not.toContain('<b>');
  });

  it('answers a malformed link with status 404', async () => {
    expect((await fetchPage('not-a-slug')).status).toBe(404);
  });
});

describe('deleting a recording', () => {
  it('ends its link and removes its video and audio', async () => {
    const { presenter, recordingId, shareSlug } = await createSharedRecording();
    const { videoUrl } = await getSharedRecording(shareSlug);

    await presenter.call(deleteRecordingOperation, { recordingId });

    expect((await fetchPage(shareSlug)).status).toBe(404);
    expect((await fetch(videoUrl)).status).toBe(404);
    expect(await getMediaFileSize(getAudioSegmentPath(presenter.uid, recordingId, 0))).toBeNull();
  });

  it("leaves another presenter's recording alone", async () => {
    const { recordingId } = await createSharedRecording();

    await (await createPresenter()).call(deleteRecordingOperation, { recordingId });

    expect((await getRecording(recordingId)).status).toBe('ready');
  });
});

it("hasRecording does not reveal another presenter's recording", async () => {
  const { recordingId } = await createSharedRecording();
  const otherPresenter = await createPresenter();

  expect(await otherPresenter.call(hasRecordingOperation, { recordingId })).toEqual({
    exists: false,
  });
});

describe.each([requestRenderOperation, shareRecordingOperation, stopSharingRecordingOperation])(
  '$name',
  (operation) => {
    it("refuses another presenter's recording", async () => {
      const { recordingId } = await createSharedRecording();
      const otherPresenter = await createPresenter({ plan: 'pro' });

      await expect(otherPresenter.call(operation, { recordingId })).rejects.toMatchObject({
        code: 'notFound',
      });
    });
  },
);
