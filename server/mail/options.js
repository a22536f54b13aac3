// A message about an option never repeats its value, which can hold a password.
import { unescape } from 'node:querystring';
import { urlToHttpOptions } from 'node:url';
import parseAddresses from 'nodemailer/lib/addressparser';
import { email } from '../../core/common/fields.js';
import { openSmtp } from './smtp.js';

const DEFAULT_PORTS = { 'smtp:': 587, 'smtps:': 465 };

function readSmtpUrl(text) {
  const url = URL.parse(text);
  if (!url?.hostname || !DEFAULT_PORTS[url.protocol] || url.search || url.hash || url.pathname.length > 1) {
    throw new Error(
      '--smtp-url: Give smtp://user:password@host:587 or smtps://user:password@host:465, with nothing after the port. Percent-encode any @, /, ?, # or % in the user and the password.',
    );
  }
  return {
    host: urlToHttpOptions(url).hostname,
    port: Number(url.port) || DEFAULT_PORTS[url.protocol],
    secure: url.protocol === 'smtps:',
    auth: url.username ? { user: unescape(url.username), pass: unescape(url.password) } : undefined,
  };
}

function readSender(text = '') {
  const [sender, ...others] = parseAddresses(text);
  if (others.length > 0 || !email().required().isValidSync(sender?.address))
    throw new Error(
      '--mail-from: Give the one address that mail comes from, such as "Acme HR <hr@example.com>".',
    );
  return sender;
}

/** The `mail` that `runServer` takes, from the options of `serve`. */
export function readMailOptions({ smtpUrl, mailFrom, mailRate, publicUrl }) {
  const smtp = readSmtpUrl(smtpUrl);
  const from = readSender(mailFrom);
  if (!publicUrl)
    throw new Error('--public-url: Mail needs it for its links. Give one such as https://hr.example.com.');
  return { from, perMinute: mailRate, open: (signal) => openSmtp(smtp, signal) };
}
