import { createTransport } from 'nodemailer';
import type { CodeSent } from '@hlm/shared';

export const CODE_MINUTES = 10;

export interface Mailer extends CodeSent {
  sendCode(email: string, code: string): Promise<void>;
}

export const consoleMailer: Mailer = {
  delivery: 'console',
  async sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 10_000,
  });
  return {
    delivery: 'email',
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Hockey Lineup Manager code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for the next ${CODE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
