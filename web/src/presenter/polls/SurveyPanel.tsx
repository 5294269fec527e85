import { pollRunSchema } from '@cuelight/domain/pollRuns';
import { createPollRunsQuery } from '../../../../src/services/live/sessionQueries';
import { formatDateTime } from '../../shared/localization';
import { describeResponseCount } from '../../shared/pollResults/describeResponseCount';
import { LoadingOrError } from '../components/LoadingOrError';
import { useLiveSession } from '../live/LiveSessionContext';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { ResultCard } from './ResultCard';
import { ResultsToggle } from './ResultsToggle';

export function SurveyPanel() {
  const { firestore } = usePresenter();
  const { session, metrics } = useLiveSession();
  const { data: runs, error } = useLiveQuery(
    createPollRunsQuery(firestore, session.id),
    pollRunSchema,
  );
  if (!runs) return <LoadingOrError error={error} />;

  return (
    <>
      <p class="caption">
        {session.closesAt === null
          ? t('survey.openUntilEnded')
          : t('survey.closes', { dateTime: formatDateTime(session.closesAt) })}
      </p>
      <div class="card-grid">
        {runs.map((run) => (
          <ResultCard
            key={run.id}
            sessionId={session.id}
            run={run}
            responseSummary={describeResponseCount(run.responseCount, 'survey', metrics)}
          >
            <div class="action-row">
              <ResultsToggle run={run} />
            </div>
          </ResultCard>
        ))}
      </div>
    </>
  );
}
