// Follows expo-location's LocationModule.kt and LocationModule.swift.
import { Platform } from 'react-native';
import { nativeError, phone, positionChanged } from './device';

function readPermission() {
  const { location, preciseLocation } = phone.permissions;
  const isAsked = phone.locationPrompts > 0;
  const granted = isAsked && location;
  const androidAccuracy = preciseLocation ? 'fine' : 'coarse';
  const details = Platform.select({
    ios: { ios: { scope: granted ? 'whenInUse' : 'none', accuracy: preciseLocation ? 'full' : 'reduced' } },
    android: { android: { accuracy: granted ? androidAccuracy : 'none' } },
  });
  const answer = granted ? 'granted' : 'denied';
  return { granted, status: isAsked ? answer : 'undetermined', canAskAgain: granted || !isAsked, ...details };
}

const fixOf = ({ lat, lng, accuracyM, mocked = false, ageMs = 0 }) => ({
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
  timestamp: Date.now() - ageMs,
  mocked,
});

export default {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => readPermission(),
  async requestForegroundPermissionsAsync() {
    phone.locationPrompts += 1;
    return readPermission();
  },
  hasServicesEnabledAsync: async () => phone.permissions.locationServices,
  async watchPositionAsync(options, listener) {
    if (!readPermission().granted) throw nativeError('watchPositionImplAsync');
    const report = () => phone.position && listener(fixOf(phone.position));
    report();
    phone.locationWatches += 1;
    const stopListening = positionChanged.listen(report);
    return {
      remove() {
        phone.locationWatches -= 1;
        stopListening();
      },
    };
  },
};
