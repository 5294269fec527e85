import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control exists and is enabled. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function selectTab(name: string): Promise<void> {
  return pressControl(new RegExp(`^${name}`), 'tab');
}

export function waitForTextToGo(text: string | RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
