import { createTransport } from 'nodemailer';
import { isLoopback } from '../../networkAddress';

export const CODE_MINUTES = 10;

export interface Mailer {
  delivery: 'email' | 'console';
  sendCode(email: string, code: string): Promise<void>;
}

export const consoleMailer: Mailer = {
  delivery: 'console',
  async sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

/** Codes and the mail password cross no network in the clear, unless the URL asks for that. */
function needsTls({ hostname, searchParams }: URL): boolean {
  const asked = searchParams.get('requireTLS');
  return asked === null ? !isLoopback(hostname) : asked !== 'false';
}

export const smtpTransport = (url: string) =>
  createTransport({
    url,
    requireTLS: needsTls(new URL(url)),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 10_000,
  });

export function smtpMailer(url: string, from: string): Mailer {
  const transport = smtpTransport(url);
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
