import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const OLDEST_FIX_MS = 10_000;
const OPTIONS = {
  // The default is about 100 m, which is more than a fence forgives.
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  // Declining Android's offer of network location returns to the app, which would watch, and so offer, again.
  mayShowUserSettingsDialog: false,
};

const openSettings = { title: 'Open Settings', onPress: () => Linking.openSettings() };

/** For each thing that blocks location, what to do about it. */
export const LOCATION_REMEDIES = {
  denied: { instructions: 'Allow location while using the app.', action: openSettings },
  approximate: { instructions: 'Turn on Precise Location for this app.', action: openSettings },
  off: {
    instructions: 'Turn on Location in your phone’s settings.',
    action: Platform.select({
      android: {
        ...openSettings,
        onPress: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
      },
      default: openSettings,
    }),
  },
};

function blockOf({ granted, ios, android }) {
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

async function findBlock(mayAsk) {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  let permission = await Location.getForegroundPermissionsAsync();
  // Asking can pause an Android app even when no prompt appears, and that would stop the watch.
  if (mayAsk && blockOf(permission)) permission = await Location.requestForegroundPermissionsAsync();
  return blockOf(permission);
}

/** Reports fixes to `onFix`, or a key of LOCATION_REMEDIES to `onBlocked`. Returns the function that stops it. */
export function watchPosition({ mayAsk, onFix, onBlocked }) {
  const report = ({ coords, mocked, timestamp }) => {
    // iOS begins with wherever the phone last was.
    if (Platform.OS === 'ios' && Date.now() - timestamp > OLDEST_FIX_MS) return;
    onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked: !!mocked });
  };
  const watching = findBlock(mayAsk)
    .then((block) => (block ? onBlocked(block) : Location.watchPositionAsync(OPTIONS, report)))
    .catch(() => onBlocked('off'));
  return () => watching.then((subscription) => subscription?.remove());
}
