import type { PublicSlide } from '@cuelight/domain/decks';
import { formatJoinCode } from '@cuelight/domain/joinCodes';
import type { LinkState } from '@cuelight/domain/linkStates';
import { AUDIENCE_SLIDE_SIZES, getSlideImageSrcSet } from '@cuelight/domain/slideImageSources';
import escapeHtml from 'escape-html';
import { getMediaUrl } from '../media/mediaConfiguration';
import type { LinkPreview, PageContent } from './renderPageHtml';
import { getDefaultPreviewImageUrl } from './sendPage';
import { getSlidePreviewUrl } from './slidePreview';

// Link preview crawlers send no language, so previews are in English.
function describeLink(state: LinkState): Omit<LinkPreview, 'url'> {
  const imageUrl = getDefaultPreviewImageUrl();
  switch (state.kind) {
    case 'live': {
      const description = `Follow, vote and ask questions. Join with code ${formatJoinCode(state.code)}.`;
      return { title: state.title, description, imageUrl };
    }
    case 'slide':
      return {
        title: state.title,
        description: `Slide ${state.slide.index + 1} of ${state.pageCount}`,
        imageUrl: getSlidePreviewUrl(state.code, state.slide.index),
      };
    case 'ended':
      return {
        title: state.title,
        description: state.recording ? 'Watch the recording.' : 'This session has ended.',
        imageUrl: state.recording?.posterUrl ?? imageUrl,
      };
    case 'waiting':
      return { title: state.title, description: 'Join here when the session starts.', imageUrl };
    case 'slideUnavailable':
    case 'unknownCode':
    case 'unknownLink':
      return { title: 'Cuelight', description: 'Live slides, polls and questions.', imageUrl };
  }
}

/** The markup of `SlideFrame` in web/, so the slide shows before any script has loaded. */
function renderFirstSlide(slide: PublicSlide): string {
  const srcSet = escapeHtml(getSlideImageSrcSet(getMediaUrl(), slide.imagePath));
  const alt = escapeHtml(slide.text);
  const image = `<img sizes="${AUDIENCE_SLIDE_SIZES}" srcset="${srcSet}" alt="${alt}" fetchpriority="high">`;
  return `<div class="session__stage"><div><div class="slide-frame">${image}</div></div></div>`;
}

export function createLinkPageContent(state: LinkState, url: string): PageContent {
  const preview = { ...describeLink(state), url };
  const slide = 'slide' in state ? state.slide : null;
  return {
    preview,
    data: state,
    slots: { title: escapeHtml(preview.title), stage: slide ? renderFirstSlide(slide) : '' },
  };
}
