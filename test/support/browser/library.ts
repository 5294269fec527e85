import { writeFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';

/** Starts on the Library. The empty Library shows these actions itself; any other, under New. */
async function chooseNewItem(app: Page, name: 'Import deck' | 'New poll set'): Promise<void> {
  const newButton = app.getByRole('button', { name: 'New', exact: true });
  const action = app.getByRole('button', { name });
  await newButton.or(action).waitFor();
  if (await newButton.isVisible()) await newButton.click();
  await action.click();
}

export function openImportScreen(app: Page): Promise<void> {
  return chooseNewItem(app, 'Import deck');
}

/** Starts on the Import screen. */
export async function chooseDeckFile(app: Page, name: string, buffer: Buffer): Promise<void> {
  // Playwright would send a buffer to the page as base64, which is slow for a large file.
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, buffer);
  const fileChooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles(filePath);
}

/** Starts on the Library and ends on the new, empty Poll set screen. */
export async function createPollSetInLibrary(app: Page, title: string): Promise<void> {
  await chooseNewItem(app, 'New poll set');
  await app.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.getByRole('button', { name: 'Create' }).click();
  await expect(app.getByRole('heading', { name: title })).toBeVisible();
}

export function openLibraryItem(app: Page, title: string): Promise<void> {
  return app.getByTestId('library-row').getByText(title, { exact: true }).click();
}
