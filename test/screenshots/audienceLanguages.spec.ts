import { openNewPoll, startSurvey, startTalk } from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { endSession, showSlide } from '../support/sessions';

test('Spanish', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10, settings: { requiresQuestionApproval: true } });
  await showSlide(talk.presenter, talk, 2);
  const page = await openWebPage(talk.joinPath, { locale: 'es-ES' });
  await page.getByRole('button', { name: 'Diapositiva anterior' }).click();
  await page.getByRole('button', { name: 'Volver al directo' }).waitFor();
  await page.getByRole('tab', { name: 'Preguntas' }).click();
  await page.getByLabel('Haz una pregunta').fill('¿Cómo migráis la base de datos?');
  await page.getByRole('button', { name: 'Enviar pregunta' }).click();
  await page.getByRole('list', { name: 'Preguntas' }).getByText('¿Cómo migráis').waitFor();
  await captureScene(page, 'questions-spanish', 'web');

  await endSession(talk.presenter, talk);
  await page.getByText('¿Qué te ha parecido?').waitFor();
  await captureScene(page, 'ended-spanish-tablet', 'tablet');

  const survey = await startSurvey([{}, { type: 'rating' }]);
  await page.goto(survey.joinPath);
  await page.getByLabel('Every week').check();
  await captureScene(page, 'survey-spanish', 'web');
});

test('long text in German', async ({ openWebPage }) => {
  const longWord = 'Donaudampfschifffahrtsgesellschaftskapitänsmütze';
  const talk = await startTalk({
    title: `${longWord} und andere sehr lange Wörter im Titel eines Vortrags`,
  });
  await openNewPoll(talk, {
    question: `${longWord} `.repeat(4).trim(),
    options: Array.from({ length: 8 }, (_, index) => `${index + 1}. ${longWord} mit langem Zusatz`),
    allowMultiple: true,
    hasAnonymousResults: false,
  });
  const page = await openWebPage(talk.joinPath, { locale: 'de-DE' });
  await page.getByRole('checkbox').first().check();
  await captureScene(page, 'long-text-poll', 'web');
  await page.getByRole('button', { name: 'Antwort senden' }).click();
  await page.getByText('1 Antwort').waitFor();
  await captureScene(page, 'long-text-results', 'web');
});
