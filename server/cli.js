#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from './version.js';

function toPort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

function toMegabytes(text) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a whole number of megabytes, such as 2000.');
  return Number(text);
}

function toIosApp(text) {
  if (!/^[A-Z\d]{10}\.[\w.-]+$/.test(text))
    throw new InvalidArgumentError(
      'Give the team and the bundle identifier, such as A1B2C3D4E5.com.example.hr.',
    );
  return text;
}

function toAndroidApp(text) {
  if (!/^[\w.]+(,[\dA-F]{2}(:[\dA-F]{2}){31})+$/i.test(text))
    throw new InvalidArgumentError(
      'Give the package and its SHA-256 fingerprints, such as com.example.hr,14:6D:…:E5.',
    );
  const [name, ...fingerprints] = text.split(',');
  return { name, fingerprints: fingerprints.map((fingerprint) => fingerprint.toUpperCase()) };
}

function toRate(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0, such as 30.');
  return Number(text);
}

function toOrigin(text) {
  const url = URL.parse(text);
  if (!/^https?:$/.test(url?.protocol) || url.href !== `${url.origin}/`)
    throw new InvalidArgumentError('Give an address with no path, such as https://hr.example.com.');
  return url.origin;
}

const setting = (flags, variable, description) => new Option(flags, description).env(variable);

const withStorage = (command) =>
  command
    .addOption(
      setting('--data <dir>', 'LEAVE_CLAIMS_DATA', 'folder for files and the SQLite database').default(
        './data',
      ),
    )
    .addOption(
      setting(
        '--database-url <url>',
        'LEAVE_CLAIMS_DATABASE_URL',
        'use this PostgreSQL database in place of SQLite',
      ),
    );

// Each command is loaded only when it runs, so that --help is instant.
const run =
  (file, name) =>
  async (...parameters) =>
    (await import(`./commands/${file}.js`))[name](...parameters);

const program = new Command('leave-claims').description('Self-hosted HR self-service').version(version);

withStorage(program.command('serve').description('serve the API and the web app'))
  .addOption(setting('--port <n>', 'PORT', 'port to listen on').argParser(toPort).default(8080))
  .addOption(setting('--host <host>', 'LEAVE_CLAIMS_HOST', 'address to listen on').default('127.0.0.1'))
  .addOption(
    setting(
      '--trust-proxy <addresses>',
      'LEAVE_CLAIMS_TRUST_PROXY',
      'proxies whose X-Forwarded-For is believed, separated by commas',
    ),
  )
  .addOption(
    setting(
      '--disk-reserve <megabytes>',
      'LEAVE_CLAIMS_DISK_RESERVE',
      'free space that files may not take (default: a tenth of the disk, up to 1024)',
    ).argParser(toMegabytes),
  )
  .addOption(
    setting(
      '--ios-app <team.bundle>',
      'LEAVE_CLAIMS_IOS_APP',
      'your iOS app, for invite links to open',
    ).argParser(toIosApp),
  )
  .addOption(
    setting(
      '--android-app <package,fingerprint>',
      'LEAVE_CLAIMS_ANDROID_APP',
      'your Android app, for invite links to open',
    ).argParser(toAndroidApp),
  )
  .addOption(
    setting(
      '--public-url <url>',
      'LEAVE_CLAIMS_PUBLIC_URL',
      'where people reach this server, for links',
    ).argParser(toOrigin),
  )
  .addOption(
    setting(
      '--smtp-url <url>',
      'LEAVE_CLAIMS_SMTP_URL',
      'send mail through this server, such as smtp://user:password@mail.example.com:587',
    ),
  )
  .addOption(setting('--mail-from <address>', 'LEAVE_CLAIMS_MAIL_FROM', 'the sender of that mail'))
  .addOption(
    setting('--mail-rate <n>', 'LEAVE_CLAIMS_MAIL_RATE', 'the most mails to send in a minute')
      .argParser(toRate)
      .default(30),
  )
  .action(run('serve', 'serve'));

withStorage(program.command('company').description('manage companies').command('create'))
  .description('make a company and its first admin')
  .requiredOption('--code <code>', 'what staff type at sign-in, such as acme')
  .requiredOption('--name <name>', "the company's name")
  .requiredOption('--timezone <zone>', 'such as Asia/Singapore')
  .requiredOption('--currency <code>', 'such as SGD')
  .requiredOption('--admin-email <email>', "the first admin's email")
  .requiredOption('--admin-name <name>', "the first admin's name")
  .option('--json', 'print only {"inviteCode": "…"}')
  .action(run('accounts', 'companyCreate'));

withStorage(program.command('invite').description('issue a new one-time code, as for a locked-out admin'))
  .requiredOption('--company <code>', "the company's code")
  .requiredOption('--email <email>', "the person's email, or their number if they have none")
  .option('--json', 'print only {"inviteCode": "…"}')
  .action(run('accounts', 'invite'));

withStorage(program.command('backup').argument('<file>', 'the archive to write, such as backup.tar.gz'))
  .description('save the database and files in one archive; a server may be running')
  .action(run('backup', 'backup'));

withStorage(program.command('restore').argument('<file>', 'an archive that backup wrote'))
  .description('restore an archive into an empty folder and database')
  .action(run('backup', 'restore'));

const toFlag = (field) => `--${field.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;

process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  const problems = Object.entries(error.details?.fields ?? {}).map(
    ([field, message]) => `${toFlag(field)}: ${message}`,
  );
  console.error(problems.join('\n') || [error.message, error.cause?.message].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
