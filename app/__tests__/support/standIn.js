import { setAdapter } from '../../services/api/client';
import createAdapter from '../../services/standIn/adapter';
import createStandIn from '../../services/standIn/createStandIn';
import { addPerson } from '../../services/standIn/seed';
import { createSwitches } from '../../services/standIn/switches';
import { phone } from './device';

let current = null;

afterEach(() => {
  current = null;
});

/**
 * A fresh, seeded backend for this test: `company`, `leaveType`, `site`, `template`, and the people `admin` and
 * `employee`, who can `get`, `post`, `put`, `patch`, `delete` and `upload`. `now` is where its clock starts.
 */
export async function startStandIn({ now, timezone } = {}) {
  let clockOffsetMs = 0;
  const setNow = (instant) => {
    clockOffsetMs = Date.parse(instant) - Date.now();
  };
  if (now) setNow(now);

  const standIn = await createStandIn({ timezone, clock: () => Date.now() + clockOffsetMs });
  const { fail, delay, fateOf } = createSwitches();
  const requests = [];
  setAdapter(
    createAdapter(standIn.handle, {
      fateOf(request) {
        if (!phone.online) return { failure: 'offline' };
        requests.push(`${request.method} ${request.url}`);
        return fateOf(request);
      },
    }),
  );

  current = {
    ...standIn,
    fail,
    delay,
    setNow,
    /** What the app has asked for, such as 'POST /files'. */
    requests,
    addPerson: (details) => addPerson(standIn.handle, standIn.admin, details),
  };
  return current;
}

export const currentStandIn = () => current ?? startStandIn();
