import { describe, expect, it } from 'vitest';
import { keepPreviousOrder } from './keepPreviousOrder';

function orderIds(ids: string[], previousIds: string[]): string[] {
  return keepPreviousOrder(
    ids.map((id) => ({ id })),
    previousIds,
  ).map(({ id }) => id);
}

describe('keepPreviousOrder', () => {
  it('keeps items in their previous order', () => {
    expect(orderIds(['b', 'a'], ['a', 'b'])).toEqual(['a', 'b']);
  });

  it('appends new items in their own order', () => {
    expect(orderIds(['d', 'c', 'a'], ['a'])).toEqual(['a', 'd', 'c']);
  });

  it('does not bring back an item that was removed', () => {
    expect(orderIds(['b'], ['a', 'b'])).toEqual(['b']);
  });
});
