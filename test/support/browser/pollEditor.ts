import type { PollType } from '@cuelight/domain/pollTypes';
import { expect, type Page } from '@playwright/test';

const TYPE_LABELS: Record<PollType, string> = {
  multi: 'Multiple choice',
  truefalse: 'True/false',
  open: 'Open',
  rating: 'Rating',
};

export interface PollInput {
  question: string;
  type?: PollType;
  /** For a multiple-choice poll. */
  options?: string[];
  allowMultiple?: boolean;
  hasAnonymousResults?: boolean;
  showResultsToAudience?: boolean;
  isWordCloud?: boolean;
  /** `timeLimitLabel` is the text of a chip, such as "30 s". */
  quiz?: { correctChoices: number[]; timeLimitLabel?: string };
}

/** Fills the open, blank Poll editor without saving. */
export async function fillPollEditor(app: Page, poll: PollInput): Promise<void> {
  const editor = app.getByTestId('poll-editor-screen');
  const toggleSwitch = (name: string) => editor.getByRole('switch', { name }).click();
  const selectChip = (name: string) => editor.getByRole('radio', { name, exact: true }).click();

  await selectChip(TYPE_LABELS[poll.type ?? 'multi']);
  await editor.getByRole('textbox', { name: 'Question' }).fill(poll.question);
  for (const [index, option] of (poll.options ?? []).entries()) {
    if (index >= 2) await editor.getByRole('button', { name: 'Add option' }).click();
    await editor.getByRole('textbox', { name: `Option ${index + 1}` }).fill(option);
  }
  if (poll.isWordCloud) await selectChip('Word cloud');
  if (poll.allowMultiple) await toggleSwitch('Allow multiple answers');
  if (poll.hasAnonymousResults === false) await toggleSwitch('Anonymous results');
  if (poll.showResultsToAudience === false) await toggleSwitch('Show results to audience');
  if (poll.quiz) {
    await toggleSwitch('Quiz');
    for (const choice of poll.quiz.correctChoices) {
      await editor.getByRole('checkbox').nth(choice).click();
    }
    if (poll.quiz.timeLimitLabel) await selectChip(poll.quiz.timeLimitLabel);
  }
}

/** Fills the open Poll editor, saves, and waits until the editor has closed. */
async function submitPollEditor(app: Page, poll: PollInput): Promise<void> {
  await fillPollEditor(app, poll);
  await app.getByRole('button', { name: 'Save poll' }).click();
  await expect(app.getByTestId('poll-editor-screen')).toBeHidden();
}

/** Starts and ends on the Poll set screen. */
export async function addPollToSet(app: Page, poll: PollInput): Promise<void> {
  await app.getByRole('button', { name: 'Add poll', exact: true }).click();
  await submitPollEditor(app, poll);
  await expect(app.getByTestId('poll-row').filter({ hasText: poll.question })).toBeVisible();
}

/** Starts and ends on Deck detail. `slideNumber` counts from 1. */
export async function addPollAfterSlide(app: Page, slideNumber: number, poll: PollInput) {
  await app.getByRole('button', { name: 'Add poll after slide' }).click();
  await app.getByText(`After slide ${slideNumber}`, { exact: true }).click();
  await submitPollEditor(app, poll);
}
