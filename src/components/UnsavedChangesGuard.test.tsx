import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { LocalizationProvider } from '../contexts/LocalizationProvider';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

type ParamList = { List: undefined; Editor: undefined };

const Stack = createNativeStackNavigator<ParamList>();

/** Goes back from an editor, and returns a function that names the current screen. */
async function leaveEditor({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigationRef = createNavigationContainerRef<ParamList>();
  const initialState = { routes: [{ name: 'List' }, { name: 'Editor' }] };
  await renderAsync(
    <LocalizationProvider language="en">
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <Stack.Navigator>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor">
            {() => <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </LocalizationProvider>,
  );
  await act(async () => navigationRef.goBack());
  return () => navigationRef.getCurrentRoute()?.name;
}

describe('UnsavedChangesGuard', () => {
  it('lets the user leave an unchanged form', async () => {
    const getScreenName = await leaveEditor({ hasUnsavedChanges: false });
    expect(getScreenName()).toBe('List');
  });

  it('stays on an edited form after "Keep editing"', async () => {
    const getScreenName = await leaveEditor({ hasUnsavedChanges: true });
    await fireEventAsync.press(screen.getByRole('button', { name: 'Keep editing' }));
    await waitFor(() => expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen());
    expect(getScreenName()).toBe('Editor');
  });

  it('leaves an edited form after "Discard"', async () => {
    const getScreenName = await leaveEditor({ hasUnsavedChanges: true });
    await fireEventAsync.press(screen.getByRole('button', { name: 'Discard' }));
    await waitFor(() => expect(getScreenName()).toBe('List'));
  });
});
