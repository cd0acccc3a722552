import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  delivery: 'email' | 'terminal';
  send(mail: Mail): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  if (!SMTP_URL) {
    return {
      delivery: 'terminal',
      send: async ({ to, text }) => void process.stdout.write(`\nMail for ${to}:\n${text}\n`),
    };
  }
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return { delivery: 'email', send: async (mail) => void (await transport.sendMail(mail)) };
}
