import type { Language } from '@guide/core/text';

export function composeSignInMail(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): { subject: string; text: string } {
  switch (language) {
    case 'hu':
      return {
        subject: `Belépési kódod: ${code}`,
        text: [
          `Ezzel a kóddal léphetsz be a Traffi Kalauzba: ${code}`,
          `A kód ${lifetimeMinutes} percig érvényes, és egyszer használható. Ne add meg senkinek.`,
          'Ha nem te kérted, nincs teendőd.',
        ].join('\n\n'),
      };
    case 'en':
      return {
        subject: `Your sign-in code: ${code}`,
        text: [
          `Use this code to sign in to Traffic Guide: ${code}`,
          `It works once, within ${lifetimeMinutes} minutes. Do not share it with anyone.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      };
  }
}
