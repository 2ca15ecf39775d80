import { getLanguage } from '../domain/languages.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../domain/signIn.js';

/** The HTML interpolates only the locale file's texts and the generated `code`, so nothing in it needs escaping. */
export function createSignInMail({ email, code, language }, t) {
  const { locale, isRtl } = getLanguage(language);
  const instruction = t('server.signInMail.instruction');
  const validity = t('server.signInMail.validity', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES });
  const warning = t('server.signInMail.warning');
  return {
    to: email,
    subject: t('server.signInMail.subject', { code }),
    text: [instruction, code, validity, warning].join('\n\n'),
    html: `<div lang="${locale}" dir="${isRtl ? 'rtl' : 'ltr'}" style="font-family:sans-serif;text-align:center">
  <p style="color:#2563eb;font-size:22px;font-weight:bold">Agadar</p>
  <p>${instruction}</p>
  <p dir="ltr" style="font-size:36px;font-weight:bold;letter-spacing:6px">${code}</p>
  <p>${validity}</p>
  <p style="color:#64748b">${warning}</p>
</div>`,
  };
}
