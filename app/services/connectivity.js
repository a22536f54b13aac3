import createSignal from '../utils/createSignal';
import client from './api/client';
import watchNetwork from './network';

const PROBE_EVERY_MS = 5_000;

const changed = createSignal();
let online = true;

/** False while the device has no network, or the server does not answer `/health`. */
export const isOnline = () => online;

/** The listener gets the new value. Returns the function that removes it. */
export const onConnectivityChange = changed.listen;

function setOnline(value) {
  if (online === value) return;
  online = value;
  changed.emit(value);
}

/** Keeps `isOnline` current until the returned function is called. It probes only after a call got no answer. */
export function watchConnectivity() {
  let hasNetwork = true;
  let probe = null;
  let timer;

  function stopProbing() {
    clearTimeout(timer);
    probe?.abort();
    probe = null;
  }

  async function askServer() {
    const { signal } = probe;
    const status = await client.get('/health', { signal }).then(
      (answer) => answer.status,
      (error) => error.status,
    );
    if (signal.aborted) return;
    if (status === 0) timer = setTimeout(askServer, PROBE_EVERY_MS);
    else stopProbing();
    setOnline(status !== 0);
  }

  const interceptor = client.interceptors.response.use(
    (answer) => {
      stopProbing();
      setOnline(hasNetwork);
      return answer;
    },
    (error) => {
      if (error.status === 0 && error.code !== 'cancelled' && hasNetwork && !probe) {
        probe = new AbortController();
        askServer();
      }
      throw error;
    },
  );

  const stopWatchingNetwork = watchNetwork((connected) => {
    hasNetwork = connected;
    stopProbing();
    setOnline(connected);
  });

  return () => {
    stopWatchingNetwork();
    stopProbing();
    client.interceptors.response.eject(interceptor);
    setOnline(true);
  };
}
