import { once } from 'node:events';
import { findSetupToken } from '../../core/accounts/setup.js';
import { runServer } from '../runServer.js';

export async function serve(options) {
  const mail = options.smtpUrl && (await import('../mail/options.js')).readMailOptions(options);
  const { application, url, stop } = await runServer({ ...options, mail });
  Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(stop);

  const setupToken = await findSetupToken(application.reading());
  const setup = setupToken
    ? `\nCreate your company with this one-time link:\n${options.publicUrl ?? url}/app/setup?token=${setupToken}`
    : '';
  console.log(`Leave Claims is running at ${url}/app/${setup}`);
}
