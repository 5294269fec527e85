import { describe, expect, it } from 'vitest';
import { getPorts } from './addresses';

describe('getPorts', () => {
  it('gives stacks whose offsets are multiples of 50 no port in common', () => {
    const offsets = Array.from({ length: 60 }, (_, index) => index * 50);
    const ports = offsets.flatMap((offset) => Object.values(getPorts(offset)));
    expect(new Set(ports).size).toBe(ports.length);
  });
});
