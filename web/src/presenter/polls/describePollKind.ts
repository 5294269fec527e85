import type { PollDefinition } from '@cuelight/domain/polls';
import { t } from '../translations';

export function describePollKind(poll: PollDefinition): string {
  if (poll.quiz) return t('polls.kinds.quiz');
  return t(poll.isWordCloud ? 'polls.kinds.wordCloud' : `polls.kinds.${poll.type}`);
}
