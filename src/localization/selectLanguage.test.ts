import { describe, expect, it } from 'vitest';

import { selectLanguage } from './selectLanguage';

describe('selectLanguage', () => {
  it('prefers the stored language to that of the device', () => {
    expect(selectLanguage('de', 'es-ES')).toBe('de');
  });

  it('uses the language of the device, whatever its region', () => {
    expect(selectLanguage(null, 'es-419')).toBe('es');
  });

  it('falls back to English', () => {
    expect(selectLanguage(null, 'ja-JP')).toBe('en');
  });
});
