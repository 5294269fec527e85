import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { leadFormSchema } from './leads';

const parseLead = (fields) =>
  leadFormSchema.safeParse({ name: 'Sam', email: '', phone: '', consent: true, ...fields });
const getMessages = (fields) => parseLead(fields).error?.issues.map((issue) => issue.message);

describe('leadFormSchema', () => {
  it('accepts an e-mail with capitals and a trailing space', () => {
    expect(parseLead({ email: 'Sam@Example.COM ' }).data?.email).toBe('sam@example.com');
  });

  it.each([
    ['+44 (0)20 7946-0000', '+442079460000'],
    ['(020) 7946 0000', '02079460000'],
    ['\u202a+1 (202) 555‑0100\u202c', '+12025550100'],
    ['030/1234.567', '0301234567'],
  ])('stores the phone %j as %s', (phone, expectedPhone) => {
    expect(parseLead({ phone }).data?.phone).toBe(expectedPhone);
  });

  it.each([
    [{}, 'contactRequired'],
    [{ email: 'sam@example' }, 'invalidEmail'],
    [{ phone: '123456' }, 'invalidPhone'],
    [{ phone: '1234567890123456' }, 'invalidPhone'],
    [{ phone: 'call me' }, 'invalidPhone'],
    [{ phone: '1234567', consent: false }, 'consentRequired'],
    [{ phone: '1234567', name: ' ' }, 'required'],
  ])('refuses %o with %s', (fields, expectedMessage) => {
    expect(getMessages(fields)).toEqual([expectedMessage]);
  });

  it('accepts its own output unchanged, so that client and server agree', () => {
    const fields = fc.record({
      email: fc.emailAddress(),
      phone: fc.stringMatching(/^\+?[0-9]{3}[ -][0-9]{4,9}$/),
    });
    fc.assert(
      fc.property(fields, (lead) => {
        const { data } = parseLead(lead);
        fc.pre(data !== undefined);
        expect(leadFormSchema.parse(data)).toEqual(data);
      }),
      { seed: 1 },
    );
  });
});
