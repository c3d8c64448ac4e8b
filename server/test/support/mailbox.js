import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback. A mail is in `mails` before its sender hears that it was accepted. */
export async function startMailbox() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, accept) {
      const { to, subject, text } = await simpleParser(stream);
      mails.push({ to: to.text, subject, text });
      accept();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
