import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { LocalizationProvider } from '../contexts/LocalizationProvider';
import { ActionSheet } from './ActionSheet';

function OpenSheet({ onRename }: { onRename: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <LocalizationProvider language="en">
      <ActionSheet
        isVisible={isVisible}
        title="Deck"
        actions={[{ label: 'Rename', onPress: onRename }]}
        onClose={() => setIsVisible(false)}
      />
    </LocalizationProvider>
  );
}

describe('ActionSheet', () => {
  it('runs the chosen action only after the sheet has gone', async () => {
    const onRename = jest.fn(() => screen.queryByRole('heading', { name: 'Deck' }));
    await renderAsync(<OpenSheet onRename={onRename} />);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Rename' }));
    await waitFor(() => expect(onRename).toHaveBeenCalledTimes(1));
    expect(onRename).toHaveReturnedWith(null);
  });

  it('runs no action when it is closed', async () => {
    const onRename = jest.fn();
    await renderAsync(<OpenSheet onRename={onRename} />);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));
    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Deck' })).not.toBeOnTheScreen(),
    );
    expect(onRename).not.toHaveBeenCalled();
  });
});
