import { mdiAccountMultiple } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { Button } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { tCommon } from '../../shared/localization';
import { t } from '../translations';
import { useFittedFontSize } from '../useFittedFontSize';
import { JoinPanel } from './JoinInstructions';
import { useProjectedSession } from './ProjectorContext';

interface TitleViewProps {
  overline: string;
  title: string;
  message: string;
  footer: ComponentChildren;
}

function TitleView({ overline, title, message, footer }: TitleViewProps) {
  const contentRef = useFittedFontSize<HTMLDivElement>(title);
  return (
    <div class="split-view title-view">
      <div class="split-view__main">
        <div ref={contentRef} class="split-view__content">
          <div class="title-view__text">
            <p class="title-view__overline">
              <bdi>{overline}</bdi>
            </p>
            <h1 dir="auto">{title}</h1>
            <p class="title-view__message">{message}</p>
          </div>
        </div>
        <div class="split-view__footer">{footer}</div>
      </div>
      <JoinPanel />
    </div>
  );
}

/** Between the polls of a session that has no deck. */
export function WaitingView() {
  const { session, metrics } = useProjectedSession();
  const audienceCount = metrics?.audienceCount ?? 0;
  return (
    <TitleView
      overline={t('waiting.overline')}
      title={session.title}
      message={t('waiting.instructions', { address: location.host })}
      footer={
        audienceCount > 0 && (
          <p class="audience-count">
            <Icon path={mdiAccountMultiple} size="1.2em" />
            {t('waiting.connected', { count: audienceCount })}
          </p>
        )
      }
    />
  );
}

/** The join link now leads to the feedback and contact forms, so its QR code stays. */
export function EndedView({ onUnpair }: { onUnpair: () => void }) {
  const { session } = useProjectedSession();
  return (
    <TitleView
      overline={session.title}
      title={session.mode === 'survey' ? t('ended.survey') : tCommon('errors.sessionEnded')}
      message={t('ended.message')}
      footer={
        <Button variant="tinted" onClick={onUnpair}>
          {t('ended.pairAgain')}
        </Button>
      }
    />
  );
}
