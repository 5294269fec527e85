import { getPollKind, type PollDefinition } from '@cuelight/domain/polls';
import { t } from '../translations';

export function describePollKind(poll: PollDefinition): string {
  return t(`polls.kinds.${getPollKind(poll)}`);
}
