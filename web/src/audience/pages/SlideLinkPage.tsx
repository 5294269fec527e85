import { getJoinUrl, getSlideUrl } from '@cuelight/domain/links';
import type { SlideLink } from '@cuelight/domain/linkStates';
import { mdiFullscreen, mdiImageOffOutline } from '@mdi/js';
import { useState } from 'preact/hooks';
import { Pill } from '../../shared/components/Banner';
import { IconButton, LinkButton } from '../../shared/components/Button';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { ShareButton } from '../../shared/components/ShareButton';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { SessionLayout } from '../SessionLayout';
import { FullScreenViewer } from '../slides/FullScreenViewer';
import { getSlideLabel, SlideFrame } from '../slides/SlideFrame';
import { t } from '../translations';

/** One shared slide, shown without joining. */
export function SlideLinkPage({ link }: { link: SlideLink }) {
  const { code, title, slide, pageCount, isLive } = link;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const url = getSlideUrl(location.origin, code, slide.index);

  const stage = (
    <SlideFrame slide={slide} pageCount={pageCount}>
      <div class="slide-toolbar">
        <span class="slide-toolbar__label">{getSlideLabel(slide, pageCount)}</span>
        <IconButton
          label={t('slides.fullScreen')}
          iconPath={mdiFullscreen}
          onClick={() => setIsFullScreen(true)}
        />
      </div>
    </SlideFrame>
  );

  return (
    <SessionLayout
      title={title}
      stage={stage}
      actions={<ShareButton targets={[{ label: t('share.slide'), title, url }]} />}
    >
      <div class="panel-content slide-link">
        <Pill tone={isLive ? 'success' : 'neutral'} hasDot={isLive}>
          {t(isLive ? 'slideLink.live' : 'slideLink.ended')}
        </Pill>
        <h2 dir="auto">{title}</h2>
        <p class="muted">
          {t(isLive ? 'slideLink.liveDescription' : 'slideLink.endedDescription')}
        </p>
        <LinkButton href={getJoinUrl('', code)}>
          {t(isLive ? 'join.title' : 'slideLink.openSession')}
        </LinkButton>
      </div>
      {isFullScreen && (
        <FullScreenViewer
          slide={slide}
          pageCount={pageCount}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </SessionLayout>
  );
}

export function SlideUnavailablePage({ code }: { code: string }) {
  useDocumentTitle(t('slideLink.unavailableTitle'));
  return (
    <NarrowPage>
      <StatusMessage
        heading="h1"
        tone="neutral"
        iconPath={mdiImageOffOutline}
        title={t('slideLink.unavailableTitle')}
        description={t('slideLink.unavailableDescription')}
      >
        <LinkButton href={getJoinUrl('', code)}>{t('slideLink.openSession')}</LinkButton>
      </StatusMessage>
    </NarrowPage>
  );
}
