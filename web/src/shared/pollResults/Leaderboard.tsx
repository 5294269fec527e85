import type { LeaderboardEntry } from '@cuelight/domain/pollRuns';
import { Pill } from '../components/Banner';
import { formatNumber, tCommon } from '../localization';
import './pollResults.css';

interface LeaderboardProps {
  entries: LeaderboardEntry[];
  ownParticipantId?: string;
}

export function Leaderboard({ entries, ownParticipantId }: LeaderboardProps) {
  return (
    <ol class="leaderboard plain-list" aria-label={tCommon('poll.leaderboard')}>
      {entries.map(({ id, rank, displayName, score }) => (
        <li key={id} data-own={id === ownParticipantId}>
          <span class="leaderboard__rank" data-rank={rank}>
            {formatNumber(rank)}
          </span>
          <bdi class="leaderboard__name">{displayName ?? tCommon('anonymous')}</bdi>
          {id === ownParticipantId && <Pill tone="accent">{tCommon('you')}</Pill>}
          <span class="leaderboard__score">{tCommon('poll.points', { count: score })}</span>
        </li>
      ))}
    </ol>
  );
}
