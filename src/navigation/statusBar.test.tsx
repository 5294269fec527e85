import { screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { renderRemote } from '../../test/support/jest/remoteSteps';
import { renderApp } from '../../test/support/jest/renderApp';
import { pressControl } from '../../test/support/jest/screenSteps';
import { findLibraryHeading } from '../../test/support/jest/signInSteps';
import { createAccount } from '../../test/support/presenters';
import { startTalk } from '../../test/support/talks';

function getTopScreenStatusBarStyle(): unknown {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.statusBarStyle;
}

afterEach(() => jest.restoreAllMocks());

describe('the iOS status bar in light mode', () => {
  it('has dark text in the Library', async () => {
    await renderApp({ account: await createAccount() });
    await findLibraryHeading();

    expect(getTopScreenStatusBarStyle()).toBe('dark');
  });

  it('has light text on the remote', async () => {
    await renderRemote(await startTalk());

    expect(getTopScreenStatusBarStyle()).toBe('light');
  });

  it('has light text in a poll editor that the remote opened', async () => {
    await renderRemote(await startTalk());

    await pressControl('New poll');
    await screen.findByLabelText('Question');

    expect(getTopScreenStatusBarStyle()).toBe('light');
  });
});

describe('the Android status bar in light mode', () => {
  it('has light text on the remote', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await renderRemote(await startTalk());

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});
