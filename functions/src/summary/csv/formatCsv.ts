import { stringify } from 'csv-stringify/sync';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export type CsvCell = string | number | Date | null;

// A spreadsheet runs the first kind as a formula. It turns the others into a number or a date,
// and loses leading zeros or digits: 007, a 12-digit id, 1e5, 1-5, 1/2, 10:30.
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;
const CONVERTED_TEXT_PATTERN = /^(0\d+|\d{12,}|\d+e\d+|\d+([-/:]\d+){1,2})$/i;

function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) || CONVERTED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/**
 * `(+44) 2079460000` or `(020) 79460000`. A spreadsheet keeps that as text, with its plus sign and
 * leading zeros, and a CRM reads it as the same number, which an apostrophe would prevent.
 */
export function formatPhoneCell(phone: string): string {
  const callingCode = parsePhoneNumberFromString(phone)?.countryCallingCode;
  const prefixLength = callingCode === undefined ? 3 : callingCode.length + 1;
  return `(${phone.slice(0, prefixLength)}) ${phone.slice(prefixLength)}`;
}

/** UTF-8 with a byte order mark and CRLF, as Excel expects. Dates are UTC. */
export function formatCsv(rows: CsvCell[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    // A semicolon separates cells in locales that use a decimal comma.
    quoted_match: /[\r\n;]/,
    cast: {
      string: escapeText,
      date: (date) => date.toISOString().slice(0, 19).replace('T', ' '),
    },
  });
}
