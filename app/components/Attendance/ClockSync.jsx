import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import useClockQueue from '../../hooks/attendance/useClockQueue';
import useSession from '../../hooks/useSession';
import { showDelivered, useClockStatusQuery } from '../../services/api/attendance';
import { onConnectivityChange } from '../../services/connectivity';
import { onSignOut } from '../../services/session';

// Sends the signed-in person's queue: at launch or sign-in, on return to the foreground, and on reconnecting.
export default function ClockSync() {
  const dispatch = useDispatch();
  const queue = useClockQueue();
  const { documentsOnly } = useSession();
  // Keeps the sites at hand for clocking offline, even if the Attendance screen has never been opened.
  useClockStatusQuery(undefined, { skip: documentsOnly });

  useEffect(() => {
    queue.start((event) => dispatch(showDelivered(event)));
    const appState = AppState.addEventListener('change', (state) => state === 'active' && queue.sync());
    const stops = [
      () => appState?.remove(),
      onConnectivityChange((isOnline) => isOnline && queue.sync()),
      onSignOut(queue.stop),
      queue.stop,
    ];
    return () => stops.forEach((stop) => stop());
  }, [dispatch, queue]);

  return null;
}
