import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl, waitForTextToGo } from './screenSteps';

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitFor(() => expect(screen.getByLabelText(label).props.value).toBe(text));
}

/** Opens a menu and presses one of its actions. `actionName` may be followed by a description. */
export async function chooseAction(menuName: string, actionName: string): Promise<void> {
  await pressControl(menuName);
  await pressControl(new RegExp(`^${actionName}`));
}

/** Presses a button of the dialog with this heading, and waits until the dialog has gone. */
export async function answerDialog(heading: string, buttonName: string): Promise<void> {
  const dialog = within((await screen.findAllByLabelText(heading))[0]);
  fireEvent.press(await dialog.findByRole('button', { name: buttonName, disabled: false }));
  await waitForTextToGo(heading);
}

/** The first line of text of each row with this test id, from the top. */
export function getRowTitles(testId: 'library-row' | 'poll-row'): string[] {
  return screen
    .queryAllByTestId(testId)
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}
