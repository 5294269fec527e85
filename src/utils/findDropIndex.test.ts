import { expect, test } from 'vitest';

import { findDropIndex } from './findDropIndex';

const ROW_HEIGHTS = [50, 50, 100, 50];

test.each([
  { fromIndex: 0, distance: 25, expectedIndex: 0 },
  { fromIndex: 0, distance: 26, expectedIndex: 1 },
  { fromIndex: 0, distance: 100, expectedIndex: 1 },
  { fromIndex: 0, distance: 101, expectedIndex: 2 },
  { fromIndex: 3, distance: -51, expectedIndex: 2 },
  { fromIndex: 1, distance: -900, expectedIndex: 0 },
  { fromIndex: 1, distance: 900, expectedIndex: 3 },
])(
  'row $fromIndex dragged by $distance drops at index $expectedIndex',
  ({ fromIndex, distance, expectedIndex }) => {
    expect(findDropIndex(ROW_HEIGHTS, fromIndex, distance)).toBe(expectedIndex);
  },
);
