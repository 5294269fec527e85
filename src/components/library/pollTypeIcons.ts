import type { Poll } from '@cuelight/domain/polls';
import type { PollType } from '@cuelight/domain/pollTypes';

import type { IconName } from '../Icon';

export const POLL_TYPE_ICONS: Record<PollType, IconName> = {
  multi: 'poll',
  truefalse: 'circle-half-full',
  open: 'message-text-outline',
  rating: 'star-outline',
};

export function getPollIcon(poll: Poll): IconName {
  if (poll.quiz) {
    return 'trophy-outline';
  }
  return poll.isWordCloud ? 'cloud-outline' : POLL_TYPE_ICONS[poll.type];
}
