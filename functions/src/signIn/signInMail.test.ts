import { describe, expect, it } from 'vitest';
import { createSignInMail } from './signInMail';

const WEB_URL = 'https://example.com';
const code = 'K7M4QX2B';

describe('createSignInMail', () => {
  it('keeps markup in the address as text', () => {
    const { html } = createSignInMail(WEB_URL, { email: '<b>x</b>@example.com', code }, 'en');
    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;@example.com');
    expect(html).not.toContain('<b>');
  });

  it('keeps the code out of the subject, which a locked phone shows', () => {
    const { subject } = createSignInMail(WEB_URL, { email: 'name@example.com', code }, 'en');
    expect(subject).not.toContain('K7M4');
  });

  it('shows the code in both parts, for typing', () => {
    const { text, html } = createSignInMail(WEB_URL, { email: 'name@example.com', code }, 'en');
    expect(text).toContain('K7M4 QX2B');
    expect(html).toContain('K7M4 QX2B');
  });
});
