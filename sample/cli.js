import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { activate } from './company.js';

export const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));

export const runCli = (...parameters) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...parameters], (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });

/** Starts a program that prints its address once it listens. `output()` is all that it has printed. */
export async function spawnServer(command, parameters, options = {}) {
  const child = spawn(command, parameters, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = /running at (http:\/\/[^/]+)\//.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** `leave-claims serve` as a process of its own, on a free port. */
export const serveWithCli = (storage, ...flags) =>
  spawnServer(process.execPath, [CLI, 'serve', '--port', '0', ...storage.flags, ...flags]);

/** Makes the company `acme` with the command line, and answers its admin, signed in at `url`. */
export async function createCompanyWithCli(storage, url) {
  const email = 'ada.lim@example.com';
  const company = ['--code', 'acme', '--name', 'Acme', '--timezone', 'Asia/Singapore', '--currency', 'USD'];
  const { stdout } = await runCli(
    'company',
    'create',
    ...company,
    '--admin-email',
    email,
    '--admin-name',
    'Ada Lim',
    '--json',
    ...storage.flags,
  );
  return activate(url, 'acme', email, JSON.parse(stdout).inviteCode);
}
