import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Hashing shares Node's four worker threads with file work, so a burst of sign-ins gets only half of them.
const inTurn = pLimit(2);

// Keyboards differ in how they compose accented letters.
const normalised = (password) => password.normalize('NFKC');

export const passwords = {
  hash: (password) => inTurn(() => hash(normalised(password), COST)),

  /** With no stored hash this still takes as long, so timing does not tell which accounts exist. */
  async verify(storedHash, password) {
    if (storedHash) return inTurn(() => verify(storedHash, normalised(password)));
    await passwords.hash(password);
    return false;
  },
};
