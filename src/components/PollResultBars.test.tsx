import { renderAsync, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { LocalizationProvider } from '../contexts/LocalizationProvider';
import { palettes } from '../styles/designTokens';
import { PollResultBars } from './PollResultBars';

function renderBars(props: Omit<ComponentProps<typeof PollResultBars>, 'labels'>) {
  return renderAsync(
    <LocalizationProvider language="en">
      <PollResultBars labels={['Daily', 'Weekly']} {...props} />
    </LocalizationProvider>,
  );
}

describe('PollResultBars', () => {
  it('gives each option its share of the responses, not of the ticks', async () => {
    await renderBars({ counts: [2, 1], responseCount: 2 });
    expect(screen.getByLabelText('Daily: 2 (100%)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weekly: 1 (50%)')).toBeOnTheScreen();
  });

  it('highlights only the leading option', async () => {
    await renderBars({ counts: [1, 3], responseCount: 4 });
    expect(screen.getByText('3 (75%)')).toHaveStyle({ color: palettes.light.accent });
    expect(screen.getByText('1 (25%)')).toHaveStyle({ color: palettes.light.mutedText });
  });

  it('highlights nothing before the first response', async () => {
    await renderBars({ counts: [], responseCount: 0 });
    const [firstFigures] = screen.getAllByText('0 (0%)');
    expect(firstFigures).toHaveStyle({ color: palettes.light.mutedText });
  });

  it('names the correct answer of a quiz for screen readers', async () => {
    await renderBars({ counts: [1, 3], responseCount: 4, correctChoices: [0] });
    expect(screen.getByLabelText('Daily, correct answer: 1 (25%)')).toBeOnTheScreen();
  });
});
