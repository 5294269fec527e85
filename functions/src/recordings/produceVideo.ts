import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { slideSchema, type Slide } from '@cuelight/domain/decks';
import { getSlidesPath } from '@cuelight/domain/firestorePaths';
import {
  getAudioSegmentPath,
  getImageFilePath,
  getImagePath,
  getRecordingDirectory,
  getRecordingVideoPath,
  IMAGE_TOKEN_LENGTH,
  THUMBNAIL_WIDTH,
} from '@cuelight/domain/mediaPaths';
import { getPosterFilePath, type Chapter, type Recording } from '@cuelight/domain/recordings';
import {
  getChapterTitle,
  selectChapterSpans,
  type SlideSpan,
} from '@cuelight/domain/recordingTimeline';
import { nanoid } from 'nanoid';
import { queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { copyImage, downloadMediaFile, putMediaFile, uploadMediaFile } from '../media/mediaClient';
import type { RecordingFields } from './recordingDocuments';
import type { RenderContext } from './video/ffmpeg';
import { createPosterImages, drawTitleCard, FRAME_WIDTH } from './video/frames';
import { renderVideo } from './video/renderVideo';

/** Empty for a session without a deck, and once the pin on a deleted deck has lapsed. */
async function loadSlides({ deckId, revisionId }: Recording): Promise<Map<number, Slide>> {
  if (deckId === null || revisionId === null) return new Map();
  const collection = getAdminFirestore().collection(getSlidesPath(deckId, revisionId));
  const slides = await queryDocuments(slideSchema, collection);
  return new Map(slides.map((slide) => [slide.index, slide]));
}

async function downloadSegments({ id, ownerId, segments }: Recording, workDirectory: string) {
  const downloadedSegments = [];
  for (const [index, { slideTimeline }] of segments.entries()) {
    const filePath = path.join(workDirectory, `segment-${index}`);
    await downloadMediaFile(getAudioSegmentPath(ownerId, id, index), filePath);
    downloadedSegments.push({ filePath, slideTimeline });
  }
  return downloadedSegments;
}

async function downloadSlideImage(slide: Slide, workDirectory: string): Promise<Buffer> {
  const filePath = path.join(workDirectory, `slide-${slide.index}.webp`);
  await downloadMediaFile(getImageFilePath(slide.imagePath, FRAME_WIDTH), filePath);
  const image = await readFile(filePath);
  await rm(filePath);
  return image;
}

async function storePoster(image: Buffer, directory: string): Promise<string> {
  const imagePath = getImagePath(directory, nanoid(IMAGE_TOKEN_LENGTH));
  const { poster, thumbnail } = await createPosterImages(image, THUMBNAIL_WIDTH);
  await putMediaFile(getPosterFilePath(imagePath), poster);
  await putMediaFile(getImageFilePath(imagePath, THUMBNAIL_WIDTH), thumbnail);
  return imagePath;
}

async function storeChapters(spans: SlideSpan[], slides: Map<number, Slide>, directory: string) {
  const chapters: Chapter[] = [];
  for (const { index, startMs } of spans) {
    const slide = slides.get(index);
    if (!slide) continue;
    const imagePath = await copyImage(slide.imagePath, directory);
    chapters.push({
      slideIndex: index,
      atMs: startMs,
      title: getChapterTitle(slide.text),
      imagePath,
    });
  }
  return chapters;
}

/** Renders the recording, stores its video and images, and returns the fields to write. */
export async function produceVideo(
  recording: Recording,
  context: RenderContext,
): Promise<Partial<RecordingFields>> {
  const { id, ownerId, title } = recording;
  const slides = await loadSlides(recording);
  const loadSlideImage = (slideIndex: number) => {
    const slide = slides.get(slideIndex);
    return slide ? downloadSlideImage(slide, context.workDirectory) : drawTitleCard(title);
  };

  const segments = await downloadSegments(recording, context.workDirectory);
  const video = await renderVideo({ ...context, segments, loadSlideImage });
  if (video === null) return { status: 'failed', error: 'audioUnreadable' };

  const directory = getRecordingDirectory(ownerId, id);
  const videoPath = getRecordingVideoPath(ownerId, id);
  await uploadMediaFile(videoPath, video.filePath);
  return {
    status: 'ready',
    videoPath,
    durationMs: video.durationMs,
    unreadableSegmentCount: video.unreadableSegmentCount,
    posterImagePath: await storePoster(await loadSlideImage(video.spans[0]?.index ?? 0), directory),
    chapters: await storeChapters(selectChapterSpans(video.spans), slides, directory),
  };
}
