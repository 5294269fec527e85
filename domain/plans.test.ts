import { expect, it } from 'vitest';
import { getEffectivePlan } from './plans';

it('is Pro until planExpiresAt', () => {
  expect(getEffectivePlan({ plan: 'pro', planExpiresAt: 1_000 }, 999)).toBe('pro');
});

it('is Free from planExpiresAt on', () => {
  expect(getEffectivePlan({ plan: 'pro', planExpiresAt: 1_000 }, 1_000)).toBe('free');
});
