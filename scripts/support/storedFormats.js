import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { runServer } from '../../server/runServer.js';

export const FIXTURES = fileURLToPath(new URL('../../test/fixtures/', import.meta.url));

/** The server's parts of one format's fixture. The data folder is packed, since SQLite's pages are mostly empty. */
export const partsIn = (fixture) => ({
  folder: join(fixture, 'data-folder.tar.gz'),
  backup: join(fixture, 'backup.tar.gz'),
  record: join(fixture, 'answers.json.gz'),
});

export const packFolder = (data, archive) =>
  execFileSync('tar', ['--numeric-owner', '-czf', archive, '-C', data, '.']);

export const unpackFolder = (archive, data) =>
  execFileSync('tar', ['--no-same-owner', '-xzf', archive, '-C', data]);

export const serveAt = (moment, { data, databaseUrl }, options) =>
  runServer({ data, databaseUrl, host: '127.0.0.1', port: 0, clock: () => Date.parse(moment), ...options });

export const digestOfStored = async ({ application }, fileId) =>
  hash('sha256', await buffer(await application.services.fileStore.read(fileId)));

export const digestOfLinked = async (client, path) =>
  hash('sha256', await client.get((await client.get(path)).url));
