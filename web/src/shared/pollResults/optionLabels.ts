import type { PollDefinition } from '@cuelight/domain/polls';
import { tCommon } from '../localization';

/** A true/false poll stores its options in English; every other option is the presenter's text. */
export function getOptionLabels(poll: Pick<PollDefinition, 'type' | 'options'>): string[] {
  return poll.type === 'truefalse' ? [tCommon('poll.true'), tCommon('poll.false')] : poll.options;
}
