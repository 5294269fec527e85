import type { LeaderboardEntry } from '@cuelight/domain/pollRuns';
import { tCommon } from '../../shared/localization';
import { Leaderboard } from '../../shared/pollResults/Leaderboard';

export function LeaderboardCard({ entries }: { entries: LeaderboardEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <section class="card">
      <h2 class="list-row__title">{tCommon('poll.leaderboard')}</h2>
      <Leaderboard entries={entries} />
    </section>
  );
}
