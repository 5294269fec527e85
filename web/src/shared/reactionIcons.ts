import type { ReactionKind } from '@cuelight/domain/reactions';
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

export const REACTION_ICON_PATHS: Record<ReactionKind, { outline: string; filled: string }> = {
  like: { outline: mdiThumbUpOutline, filled: mdiThumbUp },
  love: { outline: mdiHeartOutline, filled: mdiHeart },
  insight: { outline: mdiLightbulbOnOutline, filled: mdiLightbulbOn },
  confused: { outline: mdiHelpCircleOutline, filled: mdiHelpCircle },
};
