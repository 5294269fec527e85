import { expect, type Locator, type Page } from '@playwright/test';

// Drives the audience page as a participant would. Open it with `openWebPage('/j/CODE')`.

type TabName = 'Poll' | 'Survey' | 'Questions' | 'Keep in touch';

/** Resolves once the participant is admitted and follows the session. */
export async function waitUntilJoined(page: Page): Promise<Page> {
  await expect(page.getByRole('tab', { name: 'Questions' })).toBeVisible();
  return page;
}

/** Submits the join form of the page `/`. */
export async function submitJoinForm(page: Page, codeText: string, name = ''): Promise<void> {
  await page.getByLabel('Join code').fill(codeText);
  await page.getByLabel('Your name (optional)').fill(name);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

export async function selectTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** `slideNumber` counts from 1. */
export function getSlideImage(page: Page, slideNumber: number): Locator {
  return page.getByRole('img', { name: `Slide ${slideNumber} of ` });
}

/** Chooses options by label, such as 'Every week' or '4 stars', and sends them. */
export async function sendChoices(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) {
    await page.getByLabel(label, { exact: true }).check();
  }
  await page.getByRole('button', { name: 'Send answer' }).click();
}

export async function sendTextAnswer(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(text);
  await page.getByRole('button', { name: 'Send answer' }).click();
}

export async function expectAnswerAccepted(page: Page): Promise<void> {
  await expect(page.getByText('Your answer is in')).toBeVisible();
}

/** Its text includes the figures, such as `2 (100%)`. */
export function getResultBar(page: Page, optionLabel: string): Locator {
  return page.getByRole('listitem').filter({ hasText: optionLabel });
}

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await selectTab(page, 'Questions');
  await page.getByRole('textbox', { name: 'Ask a question' }).fill(text);
  await page.getByRole('button', { name: 'Send question' }).click();
}

/** The rows of questions that the server has accepted, or those that contain `text`. */
export function getQuestionRows(page: Page, text?: string): Locator {
  const rows = page.getByRole('list', { name: 'Questions' }).getByRole('listitem');
  return rows.filter({ hasText: text });
}

export async function clickUpvote(page: Page, questionText: string): Promise<void> {
  await getQuestionRows(page, questionText).getByRole('button', { name: 'Upvote' }).click();
}

/** Ticks the consent box and submits the form, on the "Keep in touch" tab or the ended page. */
export async function submitLeadForm(
  page: Page,
  { name, email = '', phone = '' }: { name: string; email?: string; phone?: string },
): Promise<void> {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
  await page.getByRole('checkbox', { name: 'The presenter may keep' }).check();
  await page.getByRole('button', { name: 'Send my details' }).click();
}

export async function submitFeedbackForm(page: Page, rating: number, comment = ''): Promise<void> {
  await page.getByRole('radio', { name: `${rating} star` }).check();
  await page.getByLabel('Comment (optional)').fill(comment);
  await page.getByRole('button', { name: 'Send feedback' }).click();
}
