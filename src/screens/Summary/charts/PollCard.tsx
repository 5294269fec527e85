import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import type { RunSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';

import { PollResultsView } from '../../../components/pollResults/PollResultsView';
import { useFormatters } from '../../../hooks/useFormatters';
import { ListLink } from '../lists/ListLink';
import { NamedResponseList } from '../lists/NamedResponseList';
import { OpenAnswerList } from '../lists/OpenAnswerList';
import { ChartCard } from './ChartCard';

const PREVIEW_ANSWER_COUNT = 3;

export function PollCard({ sessionId, run }: { sessionId: string; run: RunSummary }) {
  const { t } = useTranslation('summary');
  const { formatPercentage } = useFormatters();

  function renderListLink() {
    if (run.responseCount === 0) return null;
    if (POLL_TYPE_TRAITS[run.type].answerKind === 'text') {
      return (
        <ListLink label={t('polls.allAnswers')} title={run.question}>
          <OpenAnswerList sessionId={sessionId} runId={run.id} />
        </ListLink>
      );
    }
    return run.hasAnonymousResults ? null : (
      <ListLink label={t('polls.whoChoseWhat')} title={run.question}>
        <NamedResponseList sessionId={sessionId} run={run} />
      </ListLink>
    );
  }

  return (
    <ChartCard
      title={run.question}
      subtitle={[
        t('answerCount', { count: run.responseCount }),
        t('polls.responseRate', { percentage: formatPercentage(run.responseRatePercent) }),
      ].join(' · ')}
      footer={renderListLink()}
    >
      <PollResultsView
        poll={run}
        results={{ ...run, recentAnswers: run.recentAnswers.slice(0, PREVIEW_ANSWER_COUNT) }}
      />
    </ChartCard>
  );
}
