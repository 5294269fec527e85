import * as limits from '@cuelight/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { setUpRulesEnvironment } from './rulesEnvironment';
import { POLL, PUBLIC_SLIDE, RESPONSE } from './rulesFixtures';

const { firestoreByRole } = setUpRulesEnvironment('limits');

/** Text of `length` UTF-16 code units that has emoji, which take two each. */
const createText = (length) => '😀'.repeat(Math.floor(length / 2)) + 'a'.repeat(length % 2);
const createOptions = (count) => Array.from({ length: count }, (_, index) => `Option ${index}`);

const updateAsOwner = (path, fields) => updateDoc(doc(firestoreByRole.owner, path), fields);
const updatePoll = (fields) =>
  setDoc(doc(firestoreByRole.owner, 'pollSets/set/polls/poll'), { ...POLL, ...fields });
const updateTimeLimit = (timeLimitSeconds) =>
  updatePoll({ hasAnonymousResults: false, quiz: { correctChoices: [0], timeLimitSeconds } });

describe.each(
  Object.entries({
    MAX_TITLE_LENGTH: (length) => updateAsOwner('decks/deck', { title: createText(length) }),
    MAX_DISPLAY_NAME_LENGTH: (length) =>
      updateAsOwner('users/owner', { displayName: createText(length) }),
    MAX_SPEAKER_NOTES_LENGTH: (length) =>
      updateAsOwner('decks/deck/revisions/revision/slides/0', { speakerNotes: createText(length) }),
    MAX_SLIDE_TEXT_LENGTH: (length) =>
      setDoc(doc(firestoreByRole.owner, 'sessions/session/shownSlides/1'), {
        ...PUBLIC_SLIDE,
        text: createText(length),
      }),
    MAX_PAGE_COUNT: (pageCount) => updatePoll({ afterSlideIndex: pageCount - 1 }),
    MAX_POLL_QUESTION_LENGTH: (length) => updatePoll({ question: createText(length) }),
    MAX_POLL_OPTION_LENGTH: (length) =>
      updatePoll({ options: [...createOptions(7), createText(length)] }),
    MAX_POLL_OPTION_COUNT: (count) => updatePoll({ options: createOptions(count) }),
    MIN_POLL_OPTION_COUNT: (count) => updatePoll({ options: createOptions(count) }),
    MAX_QUIZ_TIME_LIMIT_SECONDS: updateTimeLimit,
    MIN_QUIZ_TIME_LIMIT_SECONDS: updateTimeLimit,
    MAX_OPEN_ANSWER_LENGTH: (length) =>
      setDoc(
        doc(firestoreByRole.participant, 'sessions/session/pollRuns/open/responses/participant'),
        { ...RESPONSE, choices: null, text: createText(length) },
      ),
  }),
)('%s', (limitName, writeValue) => {
  it('allows a value at the limit', () => assertSucceeds(writeValue(limits[limitName])));

  it('denies a value past the limit', () =>
    assertFails(writeValue(limits[limitName] + (limitName.startsWith('MAX') ? 1 : -1))));
});

it('uses PRESENCE_TIMEOUT_MS for presence', () => {
  expect(readFileSync('firestore.rules', 'utf8')).toContain(
    `duration.value(${limits.PRESENCE_TIMEOUT_MS}, 'ms')`,
  );
});
