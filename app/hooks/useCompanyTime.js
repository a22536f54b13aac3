import { dateAtOffset } from '../../core/common/dates';
import useClockReading from './useClockReading';
import useSession from './useSession';

/** The company's `today` (YYYY-MM-DD) and `utcOffsetMinutes`. The date turns over at its midnight, offline too. */
export default function useCompanyTime() {
  const { today: lastHeard, utcOffsetMinutes } = useSession().company;
  const byDevice = useClockReading(() => dateAtOffset(Date.now(), utcOffsetMinutes));
  // A device whose clock is behind cannot take the date back before the server's.
  return { today: byDevice > lastHeard ? byDevice : lastHeard, utcOffsetMinutes };
}
