import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It refuses recipients whose address starts with "unknown". */
export class SmtpInbox {
  messages = [];

  static async start() {
    const inbox = new SmtpInbox();
    inbox.server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      onAuth({ username, password }, _session, callback) {
        if (password === 'mail-password') callback(null, { user: username });
        else callback(new Error('wrong password'));
      },
      onRcptTo({ address }, _session, callback) {
        callback(address.startsWith('unknown') ? new Error(`no mailbox for ${address}`) : null);
      },
      async onData(stream, { envelope }, callback) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        inbox.messages.push({ ...(await simpleParser(stream)), recipients });
        callback();
      },
    });
    const listener = inbox.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    inbox.settings = {
      SMTP_URL: `smtp://books:mail-password@127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'books@example.com',
    };
    return inbox;
  }

  readCode(address) {
    const { text } = this.messages.findLast(({ recipients }) => recipients.includes(address));
    return /\d{6}/.exec(text)[0];
  }

  close = () => new Promise((resolve) => this.server.close(resolve));
}
