import { createHmac, createSecretKey, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createApplication } from '../core/application.js';
import { openDatabase } from './database/open.js';
import { filesFolderIn, openFileStore } from './files/store.js';
import { createIds } from './ids.js';
import { passwords } from './passwords.js';

function createCrypto(signingKey) {
  const key = createSecretKey(signingKey, 'utf8');
  const sign = (text) => createHmac('sha256', key).update(text).digest('base64url');
  return {
    randomBytes,
    sign,
    digest: (text) => hash('sha256', text, 'base64url'),
    isSigned: (text, signature) =>
      timingSafeEqual(hash('sha256', sign(text), 'buffer'), hash('sha256', signature, 'buffer')),
  };
}

/** The application over Node's services. `close` ends its database connections. */
export async function openApplication({
  data,
  databaseUrl,
  diskReserve,
  sendsMail = false,
  publicUrl = null,
  clock = () => Date.now(),
  newId = createIds(),
}) {
  const database = await openDatabase({ data, databaseUrl });
  try {
    const application = await createApplication({
      database,
      // Milliseconds since 1970.
      clock,
      // Lower-case hexadecimal that sorts in order of creation, and after the id that it is given.
      newId,
      // Lets other requests in during long work.
      pause: () => setImmediate(),
      randomToken: () => randomBytes(32).toString('base64url'),
      createCrypto,
      passwords,
      fileStore: await openFileStore(filesFolderIn(data), { diskReserve }),
      sendsMail,
      // Where people reach the server, with no slash at the end. Links never come from a request's headers.
      publicUrl,
      // Work that needs Node or a heavy library, loaded on first use.
      loadTool: (name) => import(`./tools/${name}.js`),
    });
    return { ...application, close: () => database.close() };
  } catch (error) {
    await database.close();
    throw error;
  }
}
