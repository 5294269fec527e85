import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import type { AppDependencies } from '../../../src/dependencies';
import type { Account } from '../presenters';
import type { StartedSession } from '../sessions';
import { getRemoteRoute } from '../talks';
import { renderApp } from './renderApp';
import { pressControl, waitForTextToGo } from './screenSteps';

/** Renders the app on the session's remote, and resolves once it has the server's data. */
export async function renderRemote(
  talk: StartedSession & { presenter: Account },
  overrides?: Partial<AppDependencies>,
) {
  const device = createFakeDeviceDependencies();
  await renderApp({ account: talk.presenter, route: getRemoteRoute(talk), device, overrides });
  await screen.findByLabelText(/^\d+ (person|people) connected$/);
  return device;
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressControl('Session menu');
  await screen.findByRole('heading', { name: 'Session menu' });
  // The sheet is rendered after the remote, which may have a control of the same name.
  fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${name}`) }).slice(-1)[0]);
  await waitForTextToGo('Session menu');
}

/** A negative `translationX` is a swipe to the left, which goes forward. */
export function swipeSlide(translationX: number): void {
  fireGestureHandler(getByGestureTestId('slide-swipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
}

export function tapSlide(x: number): void {
  fireGestureHandler(getByGestureTestId('slide-tap'), [
    { state: State.BEGAN, x },
    { state: State.ACTIVE, x },
    { state: State.END, x },
  ]);
}

/** Waits until the current slide is drawn from a file on the device, and returns the file's URI. */
export function waitForSavedSlideImage(): Promise<string> {
  return waitFor(() => {
    const { uri } = within(screen.getByTestId('current-slide')).UNSAFE_getByType(Image).props
      .source;
    expect(uri).toMatch(/^file:/);
    return uri;
  });
}
