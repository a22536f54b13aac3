import { useCallback, useState } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../../core/common/dates';
import client from '../../services/api/client';
import useClockReading from '../useClockReading';
import useOnline from '../useOnline';
import useWhileInView from '../useWhileInView';

/**
 * The time on the company's clock as HH:mm:ss, or null until the server has answered. It ticks on the monotonic
 * timer, which no change of the device's clock moves. That timer stops in sleep, so each return asks again.
 */
export default function useServerTime() {
  const isOnline = useOnline();
  const [lead, setLead] = useState(null);

  useWhileInView(useCallback(() => () => setLead(null), []));

  useWhileInView(
    useCallback(() => {
      if (!isOnline) return undefined;
      const leaving = new AbortController();
      const sentAt = performance.now();
      client.get('/time', { signal: leaving.signal }).then(
        ({ data }) => {
          const wallClock = Date.parse(data.now) + data.utcOffsetMinutes * MINUTE_MS;
          setLead(wallClock - (sentAt + performance.now()) / 2);
        },
        // The row goes on saying that the time is not known.
        () => {},
      );
      return () => leaving.abort();
    }, [isOnline]),
  );

  const read = () => (lead === null ? null : new Date(lead + performance.now()).toISOString().slice(11, 19));
  return useClockReading(read, SECOND_MS);
}
