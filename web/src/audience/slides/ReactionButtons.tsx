import { REACTION_KINDS, type ReactionKind } from '@cuelight/domain/reactions';
import {
  mdiHeart,
  mdiHeartOutline,
  mdiHelpCircle,
  mdiHelpCircleOutline,
  mdiLightbulbOn,
  mdiLightbulbOnOutline,
  mdiThumbUp,
  mdiThumbUpOutline,
} from '@mdi/js';
import { IconButton } from '../../shared/components/Button';
import { useLiveSession } from '../live/LiveSessionContext';
import { getReactionKey } from '../participant/outboxEntries';
import { t } from '../translations';

const ICON_PATHS: Record<ReactionKind, { outline: string; filled: string }> = {
  like: { outline: mdiThumbUpOutline, filled: mdiThumbUp },
  love: { outline: mdiHeartOutline, filled: mdiHeart },
  insight: { outline: mdiLightbulbOnOutline, filled: mdiLightbulbOn },
  confused: { outline: mdiHelpCircleOutline, filled: mdiHelpCircle },
};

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
            iconPath={ICON_PATHS[kind][isSent ? 'filled' : 'outline']}
            isPressed={isSent}
            onClick={() => reactions.add(key, { status: 'pending', slideIndex, kind })}
          />
        );
      })}
    </div>
  );
}
