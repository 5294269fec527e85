import { REACTION_KINDS } from '@cuelight/domain/reactions';
import { IconButton } from '../../shared/components/Button';
import { REACTION_ICON_PATHS } from '../../shared/reactionIcons';
import { useLiveSession } from '../live/LiveSessionContext';
import { getReactionKey } from '../participant/outboxEntries';
import { t } from '../translations';

export function ReactionButtons({ slideIndex }: { slideIndex: number }) {
  const { reactions } = useLiveSession().participant;
  return (
    <div class="reactions" role="group" aria-label={t('reactions.label')}>
      {REACTION_KINDS.map((kind) => {
        const key = getReactionKey(slideIndex, kind);
        const isSent = reactions.entries.value.has(key);
        return (
          <IconButton
            key={kind}
            label={t(`reactions.${kind}`)}
            iconPath={REACTION_ICON_PATHS[kind][isSent ? 'filled' : 'outline']}
            isPressed={isSent}
            onClick={() => reactions.add(key, { status: 'pending', slideIndex, kind })}
          />
        );
      })}
    </div>
  );
}
