import type { ReactionKind } from '@cuelight/domain/reactions';
import type { PollFields } from '../../test/support/polls';

export interface SampleTalkStep {
  durationMinutes: number;
  /** Participants who join while the slide is shown. */
  joinCount?: number;
  reactionCounts?: Partial<Record<ReactionKind, number>>;
  question?: { text: string; upvoteCount: number; isAnswered?: boolean };
  /** Each answer is an option index or a text, and comes from another participant. */
  poll?: { fields: PollFields; answers: (number | string)[] };
}

export const PARTICIPANT_NAMES = [
  ...['Amara', 'Ben', 'Chen', 'Dalia', 'Emil', 'Farah', 'Gustavo', 'Hana', 'Ivo'],
  ...['Jun', 'Kofi', 'Lena', 'Mateo', 'Noor', 'Olga', 'Priya', 'Quinn', 'Rafael'],
];

/** One step for each slide of the sample deck. */
export const SAMPLE_TALK: SampleTalkStep[] = [
  { durationMinutes: 2, joinCount: 11, reactionCounts: { like: 2 } },
  { durationMinutes: 3, joinCount: 5, reactionCounts: { like: 4 } },
  {
    durationMinutes: 6,
    joinCount: 2,
    reactionCounts: { insight: 5, like: 3 },
    question: { text: 'Did support tickets go up at first?', upvoteCount: 6, isAnswered: true },
    poll: {
      fields: {
        question: 'How often does your team release?',
        options: ['Every day', 'Every week', 'Once a month'],
      },
      answers: [1, 1, 0, 2, 1, 1, 2, 0, 1, 1, 2, 1, 0, 1, 2, 1],
    },
  },
  { durationMinutes: 3, reactionCounts: { love: 7, insight: 4 } },
  { durationMinutes: 2, reactionCounts: { like: 3 } },
  {
    durationMinutes: 5,
    reactionCounts: { confused: 4 },
    question: { text: 'How do you handle database changes?', upvoteCount: 11, isAnswered: true },
  },
  {
    durationMinutes: 4,
    reactionCounts: { insight: 3 },
    poll: {
      fields: {
        type: 'truefalse',
        question: 'Smaller changes are reviewed faster, line for line.',
        quiz: { correctChoices: [0], timeLimitSeconds: 60 },
      },
      answers: [0, 0, 1, 0, 0, 0, 1, 0, 1, 0, 0, 0, 1],
    },
  },
  {
    durationMinutes: 6,
    reactionCounts: { like: 2, insight: 2 },
    question: { text: 'Who decides when a feature flag is removed?', upvoteCount: 4 },
    poll: {
      fields: { type: 'open', question: 'What slows your releases down?', isWordCloud: true },
      answers: [
        ...['Reviews', 'Flaky tests', 'Approvals', 'Reviews', 'Manual QA', 'Flaky tests', 'Fear'],
        ...['Reviews', 'Migrations', 'Approvals', 'Flaky tests', 'Reviews', 'Slow builds'],
      ],
    },
  },
  {
    durationMinutes: 3,
    reactionCounts: { love: 3, like: 5 },
    question: { text: 'Does this work for apps that go through store review?', upvoteCount: 2 },
  },
  {
    durationMinutes: 4,
    reactionCounts: { love: 6 },
    poll: {
      fields: { type: 'rating', question: 'How likely are you to try this next week?' },
      answers: [4, 3, 4, 4, 2, 3, 4, 3, 4, 1, 3, 4],
    },
  },
];

export const SAMPLE_LEADS = [
  { name: 'Amara Sample', email: 'amara@example.com' },
  { name: 'Ben Sample', email: 'ben@example.org', phone: '+44 20 7946 0018' },
  { name: 'Chen Sample', phone: '+1 202 555 0142' },
  { name: 'Dalia Sample', email: 'dalia@example.net' },
];

export const SAMPLE_FEEDBACK = [
  { rating: 5, comment: 'The three habits are something we can start with this week.' },
  { rating: 4, comment: 'I would have liked more on database migrations.' },
  { rating: 5, comment: null },
  { rating: 4, comment: null },
  { rating: 3, comment: null },
];

/** A poll set without a deck. */
export const SAMPLE_RETRO_POLLS: PollFields[] = [
  { type: 'rating', question: 'How did this sprint feel?' },
  {
    question: 'What should we improve first?',
    options: ['Planning', 'Code review', 'Testing', 'Meetings'],
    allowMultiple: true,
  },
  { type: 'open', question: 'What should we keep doing?' },
];
