import { getRecordingUrl } from '@cuelight/domain/links';
import type { EndedLink } from '@cuelight/domain/linkStates';
import { mdiClockAlertOutline, mdiPlay } from '@mdi/js';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Banner } from '../../shared/components/Banner';
import { LinkButton } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { getErrorCodeMessage } from '../../shared/errorMessages';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { formatNumber, tCommon } from '../../shared/localization';
import { useEnvironment } from '../../shared/renderPage';
import { FeedbackForm } from '../forms/FeedbackForm';
import { LeadForm } from '../forms/LeadForm';
import { loadConnectedModules, logLoadFailure } from '../loadConnectedModules';
import { getStoredEntries, isAnswerCounted } from '../participant/outboxEntries';
import { joinedSessions } from '../storage';
import { t } from '../translations';
import { usePolledLinkState } from '../useLinkState';

// A recording is usually shared some minutes after the talk.
const POLL_INTERVAL_MS = 30_000;

function RecordingCard({ recording }: { recording: NonNullable<EndedLink['recording']> }) {
  const minuteCount = Math.max(1, Math.round(recording.durationMs / 60_000));
  return (
    <a class="recording-card" href={getRecordingUrl('', recording.shareSlug)}>
      <span
        class="recording-card__poster"
        style={{ backgroundImage: `url("${recording.posterUrl}")` }}
      >
        <Icon path={mdiPlay} size={32} />
      </span>
      <span class="recording-card__label">
        {t('ended.watchRecording')}
        <span class="caption">{formatNumber(minuteCount, { style: 'unit', unit: 'minute' })}</span>
      </span>
    </a>
  );
}

function listUnconfirmedNotices(code: string): string[] {
  const { answers, questions } = getStoredEntries(code);
  return [
    ...[...answers.readAll().values()]
      .filter((answer) => !isAnswerCounted(answer))
      .map(({ question }) => t('ended.answerUnconfirmed', { question })),
    ...[...questions.readAll().values()].map(({ text }) =>
      t('ended.questionUnconfirmed', { text }),
    ),
  ];
}

export function EndedPage(props: Omit<EndedLink, 'kind'>) {
  const environment = useEnvironment();
  const { linkState } = usePolledLinkState(POLL_INTERVAL_MS);
  const { code, title, recording } = linkState?.kind === 'ended' ? linkState : props;
  const [unconfirmedNotices] = useState(() => listUnconfirmedNotices(code));
  const heading = getErrorCodeMessage('sessionEnded');
  useDocumentTitle(heading);
  // This page replaces the focused control, and screen readers read the element that gets the focus.
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => headingRef.current?.focus({ preventScroll: true }), []);
  // The forms need the SDK; loading it now keeps a failed download from discarding typed text.
  useEffect(() => void loadConnectedModules(environment).catch(logLoadFailure), [environment]);

  return (
    <NarrowPage>
      <div class="page-heading">
        <h1 ref={headingRef} class="focus-target" tabIndex={-1}>
          {heading}
        </h1>
        <p class="muted">
          <bdi>{title}</bdi>
        </p>
      </div>
      {unconfirmedNotices.map((notice, index) => (
        <Banner key={index} tone="warning" iconPath={mdiClockAlertOutline}>
          {notice}
        </Banner>
      ))}
      {recording && <RecordingCard recording={recording} />}
      {joinedSessions.read(code) && (
        <section class="card">
          <FeedbackForm code={code} />
        </section>
      )}
      <section class="card">
        <LeadForm code={code} />
      </section>
      <LinkButton variant="plain" href="/">
        {tCommon('notFound.enterCode')}
      </LinkButton>
    </NarrowPage>
  );
}
