import type { Page } from '@playwright/test';
import { de } from '../../src/localization/de';
import { es } from '../../src/localization/es';
import { captureSceneWithText } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { createEndedTalk, getSummaryRoute } from '../support/endedTalks';
import { createAccount } from '../support/presenters';
import { openPoll } from '../support/sessions';
import { getRemoteRoute, startTalk, storeQuestions } from '../support/talks';

// The screens whose translated labels are the most likely to overflow.

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const selectTab = (page: Page, label: string) =>
  page.getByRole('tab').getByText(label, { exact: true }).click();

for (const { locale, translations } of [
  { locale: 'de-DE', translations: de },
  { locale: 'es-ES', translations: es },
]) {
  const { account, common, prepare, remote, summary } = translations;

  test(`the remote in ${locale}`, async ({ openApp }) => {
    const talk = await startTalk({
      polls: [{ quiz: { correctChoices: [1], timeLimitSeconds: null } }],
    });
    await storeQuestions(talk, [{ text: 'How do you handle database changes?' }]);
    await openPoll(talk.presenter, talk, talk.polls[0].id);
    const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), locale });
    await captureSceneWithText(page, 'Every week', `${locale}-remote-polls`);
    await selectTab(page, remote.tabs.questions);
    await captureSceneWithText(page, 'database changes', `${locale}-remote-questions`);
    await selectTab(page, remote.tabs.audience);
    await captureSceneWithText(
      page,
      remote.audience.people.emptyTitle,
      `${locale}-remote-audience`,
    );
  });

  test(`preparing a talk in ${locale}`, async ({ openApp }) => {
    const { presenter, deck } = await startTalk({ polls: [{ afterSlideIndex: 0 }] });
    const page = await openApp(presenter, { locale });
    await captureSceneWithText(page, remote.card.resume, `${locale}-library`);
    await page.getByTestId('library-row').getByText(deck.title, { exact: true }).click();
    await captureSceneWithText(page, prepare.slide.pollMark_one, `${locale}-deck`);

    await pressButton(page, prepare.deck.addPollAfterSlide);
    await page.getByText(prepare.poll.afterSlide.replace('{{number}}', '2')).click();
    await captureSceneWithText(page, prepare.poll.save, `${locale}-poll-editor`);
  });

  test(`settings and the paywall in ${locale}`, async ({ openApp }) => {
    const page = await openApp(await createAccount(), { locale });
    await selectTab(page, common.tabs.Settings);
    await captureSceneWithText(page, account.settings.upgrade, `${locale}-settings`);
    await pressButton(page, account.settings.upgrade);
    await captureSceneWithText(page, account.paywall.periodName.year_one, `${locale}-paywall`);
  });

  test(`the summary in ${locale}`, async ({ openApp }) => {
    const talk = await createEndedTalk();
    const page = await openApp(talk.presenter, { route: getSummaryRoute(talk), locale });
    await captureSceneWithText(page, summary.slides.title, `${locale}-summary`);
  });
}
