import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { openSmtp } from '../server/mail/smtp.js';
import { eventually } from './eventually.js';

export const MAIL_FROM = 'hr@example.com';

export const PUBLIC_URL = 'https://hr.example.com';

/** The options of `serve` that turn mail on. */
export const mailFlags = (smtpUrl) => [
  '--smtp-url',
  smtpUrl,
  '--mail-from',
  MAIL_FROM,
  '--public-url',
  PUBLIC_URL,
];

/** The same for `runServer`. */
export const mailOptions = (smtp, perMinute = 100_000) => ({
  publicUrl: PUBLIC_URL,
  mail: { from: { address: MAIL_FROM }, perMinute, open: (signal) => openSmtp(smtp, signal) },
});

const refusal = (responseCode) => Object.assign(new Error('Refused'), { responseCode });

export const linksIn = (mail) => mail.text.match(/^https?:\/\/\S+$/gm);

/**
 * A real SMTP server on loopback. `received` holds the parsed mails. Set `behaviour` to `{refuseRecipient: code}`,
 * `{refuseMessage: code}` or `{hang: true}`; the last two still record the mail. With `password` it wants a sign-in,
 * and with `key` and `cert` it offers STARTTLS.
 */
export async function startMailServer({ password, ...tls } = {}) {
  const mailServer = { received: [], signIns: [], behaviour: {} };
  const smtp = new SMTPServer({
    ...tls,
    authOptional: !password,
    // Willing to take a password in the clear, so that a client which sends one is caught.
    allowInsecureAuth: true,
    disabledCommands: tls.key ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth(auth, { secure }, done) {
      mailServer.signIns.push({ secure });
      done(auth.password === password ? null : refusal(535), { user: auth.username });
    },
    onRcptTo(address, session, done) {
      const { refuseRecipient } = mailServer.behaviour;
      done(refuseRecipient && refusal(refuseRecipient));
    },
    async onData(stream, { envelope }, done) {
      const { refuseMessage, hang } = mailServer.behaviour;
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailServer.received.push({ ...(await simpleParser(stream, { skipTextToHtml: true })), recipients });
      if (!hang) done(refuseMessage && refusal(refuseMessage));
    },
  });
  // A client that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address();
  const to = (address) => mailServer.received.filter(({ recipients }) => recipients.includes(address));

  return Object.assign(mailServer, {
    port,
    smtp: { host: '127.0.0.1', port },
    url: `smtp://127.0.0.1:${port}`,
    to,
    /** Waits for a mail to an address whose subject matches, and returns the latest. */
    waitFor: (address, subject) =>
      eventually(() => {
        const mail = to(address).findLast((candidate) => subject.test(candidate.subject));
        if (!mail) throw new Error(`${address} has no mail about ${subject}.`);
        return mail;
      }),
    stop: () =>
      new Promise((resolve) => {
        smtp.close(resolve);
      }),
  });
}
