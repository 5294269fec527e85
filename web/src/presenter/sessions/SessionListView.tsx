import { sessionSchema, type Session } from '@cuelight/domain/sessions';
import { mdiChartBoxOutline, mdiChevronRight, mdiPoll, mdiPresentation } from '@mdi/js';
import { createSessionsQuery } from '../../../../src/services/live/sessionHistory';
import { LinkButton } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { formatDateTime } from '../../shared/localization';
import { LoadingOrError } from '../components/LoadingOrError';
import { PageLayout } from '../components/PageLayout';
import { Thumbnail } from '../components/Thumbnail';
import { usePagination } from '../components/usePagination';
import { usePresenter } from '../PresenterContext';
import { getSessionHref, LIBRARY_HREF } from '../routes';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { SessionStatusPill } from './SessionStatusPill';

const PAGE_SIZE = 30;

function SessionRow({ session }: { session: Session }) {
  const isLive = session.status === 'live';
  const details = [formatDateTime(session.startedAt)];
  if (session.mode === 'survey') details.push(t('sessions.survey'));
  else if (!isLive) details.push(t('sessions.peopleCount', { count: session.peakAudience }));

  return (
    <li class="list-row">
      <Thumbnail
        imagePath={isLive ? (session.slide?.imagePath ?? null) : session.coverImagePath}
        iconPath={session.deckId === null ? mdiPoll : mdiPresentation}
      />
      <div class="list-row__text">
        <a class="list-row__title" dir="auto" href={getSessionHref(session.id)}>
          {session.title}
        </a>
        <p class="caption">{details.join(' · ')}</p>
        {isLive && <SessionStatusPill session={session} />}
      </div>
      <Icon path={mdiChevronRight} />
    </li>
  );
}

export function SessionListView() {
  const { firestore, profile } = usePresenter();
  const { maxRowCount, moreButton } = usePagination(PAGE_SIZE);
  const { data: sessions, error } = useLiveQuery(
    createSessionsQuery(firestore, profile.id, maxRowCount),
    sessionSchema,
  );

  return (
    <PageLayout section="sessions" title={t('sessions.title')}>
      <h1>{t('sessions.title')}</h1>
      {!sessions && <LoadingOrError error={error} />}
      {sessions?.length === 0 && (
        <StatusMessage
          iconPath={mdiChartBoxOutline}
          title={t('sessions.emptyTitle')}
          description={t('sessions.emptyMessage')}
        >
          <LinkButton href={LIBRARY_HREF}>{t('sessions.openLibrary')}</LinkButton>
        </StatusMessage>
      )}
      {!!sessions?.length && (
        <ul class="plain-list" aria-label={t('sessions.title')}>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ul>
      )}
      {sessions?.length === maxRowCount && moreButton}
    </PageLayout>
  );
}
