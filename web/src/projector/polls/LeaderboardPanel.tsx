import type { LeaderboardEntry } from '@cuelight/domain/pollRuns';
import { tCommon } from '../../shared/localization';
import { Leaderboard } from '../../shared/pollResults/Leaderboard';
import { useFittedFontSize } from '../useFittedFontSize';

export function LeaderboardPanel({ entries }: { entries: LeaderboardEntry[] }) {
  const contentRef = useFittedFontSize<HTMLDivElement>(entries.length);
  return (
    <aside class="side-panel leaderboard-panel">
      <div ref={contentRef} class="split-view__content">
        <h2>{tCommon('poll.leaderboard')}</h2>
        <Leaderboard entries={entries} />
      </div>
    </aside>
  );
}
