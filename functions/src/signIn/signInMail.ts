import type { Language } from '@cuelight/domain/languages';
import {
  formatSignInCode,
  getSignInUrl,
  SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES,
  type SignInLink,
} from '@cuelight/domain/signIn';
import escapeHtml from 'escape-html';
import { palettes } from '../../../src/styles/designTokens';
import type { MailContent } from './sendMail';

const MAIL_TEXT = {
  en: {
    subject: 'Sign in to Cuelight',
    openLink: 'Open this link on your phone to sign in as',
    button: 'Sign in',
    typeCode: 'Or type this code:',
    footer: `It works once, for ${MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail. Never share the code.`,
  },
  es: {
    subject: 'Inicia sesión en Cuelight',
    openLink: 'Abre este enlace en tu teléfono para iniciar sesión como',
    button: 'Iniciar sesión',
    typeCode: 'O escribe este código:',
    footer: `Sirve una sola vez, durante ${MINUTES} minutos. Si no lo has pedido, ignora este correo. No compartas nunca el código.`,
  },
  de: {
    subject: 'Bei Cuelight anmelden',
    openLink: 'Öffne diesen Link auf deinem Handy für die Anmeldung als',
    button: 'Anmelden',
    typeCode: 'Oder gib diesen Code ein:',
    footer: `Er gilt einmal und ${MINUTES} Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Gib den Code niemals weiter.`,
  },
} satisfies Record<Language, unknown>;

export function createSignInMail(
  webUrl: string,
  link: SignInLink,
  language: Language,
): MailContent {
  const { subject, openLink, button, typeCode, footer } = MAIL_TEXT[language];
  const url = getSignInUrl(webUrl, link);
  const code = formatSignInCode(link.code);
  const colors = palettes.light;

  return {
    subject,
    text: `${openLink} ${link.email}:\n${url}\n\n${typeCode}\n${code}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:32px 24px;background:${colors.page};color:${colors.text};font:15px/1.5 system-ui,sans-serif">
<div style="max-width:440px;margin:0 auto;overflow-wrap:anywhere">
<h1 style="margin:0 0 12px;font-size:24px;font-weight:800">${subject}</h1>
<p>${openLink} <strong>${escapeHtml(link.email)}</strong>.</p>
<p style="margin:24px 0"><a href="${escapeHtml(url)}" style="display:inline-block;padding:14px 32px;border-radius:999px;background:${colors.accent};color:${colors.onAccent};font-weight:700;text-decoration:none">${button}</a></p>
<p>${typeCode}</p>
<p style="padding:16px;border-radius:12px;background:${colors.surface};font-size:28px;font-weight:800;letter-spacing:3px;text-align:center">${code}</p>
<p style="color:${colors.mutedText};font-size:13px">${footer}</p>
</div>
</body>
</html>`,
  };
}
