import { useSyncExternalStore } from 'react';
import { dateAtOffset } from '../../core/common/dates';
import useSession from './useSession';

function everyMinute(listener) {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** The company's `today` (YYYY-MM-DD) and `utcOffsetMinutes`. The date turns over at its midnight, offline too. */
export default function useCompanyTime() {
  const { today: lastHeard, utcOffsetMinutes } = useSession().company;
  const byDevice = useSyncExternalStore(everyMinute, () => dateAtOffset(Date.now(), utcOffsetMinutes));
  // A device whose clock is behind cannot take the date back before the server's.
  return { today: byDevice > lastHeard ? byDevice : lastHeard, utcOffsetMinutes };
}
