import type { PublicSlide } from '@cuelight/domain/decks';
import { getJoinUrl, getSlideUrl } from '@cuelight/domain/links';
import { Pill } from '../../shared/components/Banner';
import { ShareButton, type ShareTarget } from '../../shared/components/ShareButton';
import { getReactionKey } from '../participant/outboxEntries';
import { SessionLayout } from '../SessionLayout';
import { getSlideLabel } from '../slides/SlideFrame';
import { SlideStage } from '../slides/SlideStage';
import { useSlidePaging } from '../slides/useSlidePaging';
import { t } from '../translations';
import { useLiveSession } from './LiveSessionContext';
import { ParticipationTabs } from './ParticipationTabs';

function SessionShareButton({ slide }: { slide: PublicSlide | null }) {
  const { session, participant } = useLiveSession();
  const { code, title } = session;
  const targets: ShareTarget[] = [
    { label: t('share.session'), title, url: getJoinUrl(location.origin, code) },
  ];
  if (slide && session.isSlideSharingEnabled && !session.isScreenBlank) {
    const slideIndex = slide.index;
    targets.push({
      label: t('share.slide'),
      title,
      url: getSlideUrl(location.origin, code, slideIndex),
      onShared: () =>
        participant.reactions.add(getReactionKey(slideIndex, 'share'), {
          status: 'pending',
          slideIndex,
          kind: 'share',
        }),
    });
  }
  return <ShareButton targets={targets} />;
}

/** Screen readers read a line when its text changes. */
function Announcements({ slide }: { slide: PublicSlide | null }) {
  const { session } = useLiveSession();
  const openRun = session.mode === 'live' && session.runs.find(({ state }) => state === 'open');
  const slideText =
    slide &&
    t('announcements.slide', {
      label: getSlideLabel(slide, session.pageCount),
      firstLine: slide.text.split('\n')[0],
    });
  return (
    <div class="visually-hidden" aria-live="polite">
      <p>{session.isScreenBlank ? t('announcements.blank') : slideText}</p>
      <p>{openRun && t('announcements.poll', { question: openRun.question })}</p>
    </div>
  );
}

export function LiveView({ isConnectionLost }: { isConnectionLost: boolean }) {
  const { session, participant } = useLiveSession();
  const paging = useSlidePaging(participant.firebase.firestore, session);
  const { slide } = paging;

  const actions = (
    <>
      {isConnectionLost ? (
        <Pill>{t('status.offline')}</Pill>
      ) : (
        <Pill tone="success" hasDot>
          {t(`status.${session.mode}`)}
        </Pill>
      )}
      <SessionShareButton slide={slide} />
      <Announcements slide={slide} />
    </>
  );

  return (
    <SessionLayout
      title={session.title}
      actions={actions}
      isConnectionLost={isConnectionLost}
      stage={slide && <SlideStage slide={slide} paging={paging} />}
    >
      <ParticipationTabs />
    </SessionLayout>
  );
}
