import { SIGN_IN_CODE_LIFETIME_MS } from '@nabura/domain/auth';
import { MINUTE_MS } from '@nabura/domain/time';
import type { Language } from '@nabura/domain/users';

import type { CodePurpose } from '../repositories/oneTimeCodes';
import type { Mail } from './mailer';

type CodeMailText = Record<CodePurpose, { subject: string; instruction: string }> & {
  footnote: string;
};

const MINUTE_COUNT = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const TEXT_BY_LANGUAGE: Record<Language, CodeMailText> = {
  en: {
    sign_in: {
      subject: 'Your Nabura sign-in code',
      instruction: 'Enter this code in the app to sign in:',
    },
    deletion: {
      subject: 'Your code to delete your Nabura account',
      instruction: 'Enter this code on the deletion page to delete your account for good:',
    },
    footnote: `The code works for ${MINUTE_COUNT} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.`,
  },
  nl: {
    sign_in: {
      subject: 'Je inlogcode voor Nabura',
      instruction: 'Vul deze code in de app in om in te loggen:',
    },
    deletion: {
      subject: 'Je code om je Nabura-account te verwijderen',
      instruction: 'Vul deze code in op de verwijderpagina om je account voorgoed te verwijderen:',
    },
    footnote: `De code is ${MINUTE_COUNT} minuten geldig. Deel hem met niemand. Heb je er niet om gevraagd? Dan kun je deze e-mail negeren.`,
  },
  de: {
    sign_in: {
      subject: 'Dein Anmeldecode für Nabura',
      instruction: 'Gib diesen Code in der App ein, um dich anzumelden:',
    },
    deletion: {
      subject: 'Dein Code zum Löschen deines Nabura-Kontos',
      instruction: 'Gib diesen Code auf der Löschseite ein, um dein Konto endgültig zu löschen:',
    },
    footnote: `Der Code gilt ${MINUTE_COUNT} Minuten. Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
  },
  fr: {
    sign_in: {
      subject: 'Votre code de connexion Nabura',
      instruction: 'Saisissez ce code dans l’application pour vous connecter\u00A0:',
    },
    deletion: {
      subject: 'Votre code pour supprimer votre compte Nabura',
      instruction:
        'Saisissez ce code sur la page de suppression pour supprimer définitivement votre compte\u00A0:',
    },
    footnote: `Le code est valable ${MINUTE_COUNT} minutes. Ne le communiquez à personne. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.`,
  },
};

export function composeCodeMail(
  purpose: CodePurpose,
  language: Language,
  code: string,
): Omit<Mail, 'to'> {
  const { footnote } = TEXT_BY_LANGUAGE[language];
  const { subject, instruction } = TEXT_BY_LANGUAGE[language][purpose];

  return {
    subject,
    text: `${instruction}\n\n${code}\n\n${footnote}\n`,
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#f8f9fa;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:420px;margin:auto;padding:32px;border-radius:20px;background:#fff">
<p style="margin:0 0 16px;font-size:24px;font-weight:700;color:#00707a">Nabura</p>
<p style="margin:0">${instruction}</p>
<p style="margin:20px 0;padding:16px;border-radius:14px;background:#ddf8f4;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font-size:14px;color:#5b636e">${footnote}</p>
</div>
</body>
</html>`,
  };
}
