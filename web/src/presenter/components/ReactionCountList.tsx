import { REACTION_KINDS, type ReactionCounts } from '@cuelight/domain/reactions';
import { Icon } from '../../shared/components/Icon';
import { formatNumber } from '../../shared/localization';
import { REACTION_ICON_PATHS } from '../../shared/reactionIcons';
import { t } from '../translations';

/** The kinds of reaction that a slide got, each with its count. */
export function ReactionCountList({ counts }: { counts: ReactionCounts }) {
  return (
    <span class="reaction-counts caption">
      {REACTION_KINDS.filter((kind) => counts[kind] > 0).map((kind) => {
        const total = formatNumber(counts[kind]);
        const label = t(`reactions.${kind}`, { total });
        return (
          <span key={kind} role="img" aria-label={label} title={label}>
            <Icon path={REACTION_ICON_PATHS[kind].outline} size={18} />
            {total}
          </span>
        );
      })}
    </span>
  );
}
