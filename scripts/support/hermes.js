import { createRequire } from 'node:module';
import path from 'node:path';

const FOLDERS = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' };

/** The Hermes VM, where its package has one for this system. */
export function findHermes() {
  const folder = FOLDERS[`${process.platform}-${process.arch}`];
  const manifest = createRequire(import.meta.url).resolve('hermes-engine-cli/package.json');
  return folder && path.join(manifest, '..', folder, 'hermes');
}
