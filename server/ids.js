import { randomInt } from 'node:crypto';
import { v7 } from 'uuid';

const millisecondsOf = (id) => Number.parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

/** Makes UUIDv7s that follow the clock, but always sort after the last one and after the id they are given. */
export function createIds() {
  let last = '';
  let msecs = 0;
  let seq = 0;
  return (after = '') => {
    const earliest = after > last ? Math.max(Date.now(), millisecondsOf(after) + 1) : Date.now();
    seq = earliest > msecs ? randomInt(2 ** 30) : seq + 1;
    msecs = Math.max(msecs, earliest);
    last = v7({ msecs, seq });
    return last;
  };
}
