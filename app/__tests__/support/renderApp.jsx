import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { persistStore } from 'redux-persist';
import Toast from 'react-native-toast-message';
import App from '../../App';
import navigationRef from '../../navigation/navigationRef';
import { endSession, startSession } from '../../redux/session';
import { createAppStore } from '../../redux/store';
import { setToken } from '../../services/api/client';
import directClient from '../../services/standIn/directClient';
import { SEED } from '../../services/standIn/seed';
import { device, resetPhone } from './device';
import { currentStandIn } from './standIn';
import { stopLongTimers } from './timers';

configure({ asyncUtilTimeout: 30_000 });

// On a busy machine a toast could come and go between two looks at the screen.
const { show } = Toast;
Toast.show = (options) => show({ ...options, autoHide: false });

let running = null;

async function quitApp() {
  running?.unmount();
  running = null;
  await stopLongTimers();
  setToken(null);
}

afterEach(async () => {
  await quitApp();
  resetPhone();
  await AsyncStorage.clear();
  [Paths.document, Paths.cache]
    .flatMap((folder) => new Directory(folder).list())
    .forEach((entry) => entry.delete());
});

/** Leaves on the phone what an earlier run of the app would have, had this person signed in. */
async function signIn({ handle }, { email }) {
  const { companyCode, password } = SEED;
  const session = await directClient(handle).post('/auth/sign-in', { companyCode, email, password });
  const store = createAppStore();
  const persistor = await new Promise((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });
  await store.dispatch(endSession());
  await store.dispatch(startSession(session));
  await persistor.flush();
  persistor.pause();
}

/**
 * Launches the whole app against this test's stand-in, starting one if need be, and answers its handles.
 * `as` is 'employee', 'admin', a person from `addPerson`, or null to sign nobody in. `path` is a link such as
 * '/leave/new', and `url` a whole address. A second call quits the app and launches it again on the same phone.
 */
export async function renderApp({ as = 'employee', path, url = null, screen, params } = {}) {
  await quitApp();
  const standIn = await currentStandIn();
  if (as) await signIn(standIn, typeof as === 'string' ? standIn[as] : as);

  Linking.getInitialURL.mockResolvedValue(path ? `leaveclaims://${path.replace(/^\//, '')}` : url);
  running = render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  const navigate = (...target) => act(async () => navigationRef.navigate(...target));
  if (screen) await navigate(screen, params);

  return {
    ...standIn,
    ...device,
    navigate,
    setOnline: (online) => act(async () => device.setOnline(online)),
    setPosition: (position) => act(async () => device.setPosition(position)),
    /** As after a kill: the same phone, still signed in. */
    restart: (options) => renderApp({ ...options, as: null }),
  };
}
