import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

export async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Starts a new installation and skips its introduction. */
export async function renderSignInScreen() {
  const app = await renderApp();
  await pressButton('Skip');
  return app;
}

export function findLibraryHeading() {
  return screen.findByRole('heading', { name: 'Library' });
}

/** Makes requests to Auth and to functions fail until the returned spy is restored. */
export function failHttpRequests() {
  return jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}
