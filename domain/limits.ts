// firestore.rules repeats some of these numbers; test/rules/limits.test.ts pins them.

export const MAX_TITLE_LENGTH = 120;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_SPEAKER_NOTES_LENGTH = 10_000;
export const MAX_SLIDE_TEXT_LENGTH = 4_000;
export const MAX_PAGE_COUNT = 300;
export const MAX_URL_LENGTH = 2_000;

export const MAX_POLL_QUESTION_LENGTH = 200;
export const MAX_POLL_OPTION_LENGTH = 80;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 8;
export const MAX_OPEN_ANSWER_LENGTH = 280;
export const MIN_QUIZ_TIME_LIMIT_SECONDS = 5;
export const MAX_QUIZ_TIME_LIMIT_SECONDS = 300;
export const MAX_SURVEY_POLL_COUNT = 50;
export const MAX_LEADERBOARD_ENTRY_COUNT = 10;

export const MAX_QUESTION_LENGTH = 280;
export const MAX_QUESTIONS_PER_MINUTE = 5;
export const FEEDBACK_RATINGS = [1, 2, 3, 4, 5];
export const MAX_FEEDBACK_COMMENT_LENGTH = 500;
export const MIN_PHONE_DIGIT_COUNT = 7;
export const MAX_PHONE_DIGIT_COUNT = 15;

export const PRESENCE_PING_INTERVAL_MS = 20_000;
export const PRESENCE_TIMEOUT_MS = 60_000;
export const AUDIENCE_REFRESH_INTERVAL_MS = 10_000;
export const SESSION_IDLE_TIMEOUT_MS = 4 * 60 * 60_000;
export const PROJECTOR_PAIRING_TIMEOUT_MS = 10 * 60_000;
