import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCsv, formatPhoneCell } from './formatCsv';

const readCell = (text) => parse(formatCsv([[text, 'end']]), { bom: true })[0][0];

it('starts with a byte order mark and ends rows with CRLF', () => {
  expect(formatCsv([['a', 1, null]])).toBe('\ufeffa,1,\r\n');
});

it('keeps a comma, a quote, a line break and diacritics in one cell', () => {
  const text = 'zażółć, "gęślą"\njaźń';
  expect(readCell(text)).toBe(text);
});

it.each([
  '=1+1',
  '+1',
  '-1',
  '@sum',
  '\tx',
  '\rx',
  '\nx',
  '00123',
  '123456789012',
  '1-5',
  '1/2',
  '1e5',
])('marks %j as text', (text) => expect(readCell(text)).toBe(`'${text}`));

it.each([
  ['+442079460000', '(+44) 2079460000'],
  ['+12025550100', '(+1) 2025550100'],
  ['02079460000', '(020) 79460000'],
])('writes the phone %s as %s', (phone, expectedCell) => {
  expect(readCell(formatPhoneCell(phone))).toBe(expectedCell);
});

it('keeps any text whole and never as a formula', () => {
  const unit = fc.constantFrom(...'=+-@\t\r\n",; \'aż😀0');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const cell = readCell(text);
      expect([text, `'${text}`]).toContain(cell);
      expect(cell).not.toMatch(/^[=+\-@\t\r\n]/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
