import { Platform } from 'react-native';
import { phone, positionChanged } from './device';

async function permission() {
  const { location: granted, preciseLocation } = phone.permissions;
  const precision = Platform.select({
    ios: { ios: { scope: 'whenInUse', accuracy: preciseLocation ? 'full' : 'reduced' } },
    android: { android: { accuracy: preciseLocation ? 'fine' : 'coarse' } },
  });
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, ...precision };
}

function currentFix() {
  const { lat, lng, accuracyM, mocked } = phone.position;
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp: Date.now(), mocked };
}

export default {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  hasServicesEnabledAsync: async () => phone.permissions.locationServices,
  getCurrentPositionAsync: () =>
    new Promise((resolve) => {
      if (phone.position) resolve(currentFix());
    }),
  async watchPositionAsync(options, listener) {
    const report = () => phone.position && listener(currentFix());
    report();
    return { remove: positionChanged.listen(report) };
  },
};
