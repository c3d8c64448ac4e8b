// A mailer is { send({ to, subject, text }) }. Mails are plain text, so no name can become markup.
import { Refusal } from '@shared-team-task/core';

export const consoleMailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};

export async function smtpMailer({ smtpUrl, mailFrom }, log) {
  // Loaded on demand: a server without SMTP is spared the memory.
  const { createTransport } = await import('nodemailer');
  const url = new URL(smtpUrl);
  // Someone is waiting for the answer, and nodemailer's own timeouts run to minutes.
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, '10000');
  }
  const transport = createTransport(url.href, { from: mailFrom });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ to: { address: to }, subject, text });
      } catch (error) {
        log.error(`Mail could not be sent: ${error.code} ${error.responseCode ?? ''}`);
        throw new Refusal(
          'mail_failed',
          'The mail could not be sent. Check the address, or try again later.',
        );
      }
    },
  };
}
