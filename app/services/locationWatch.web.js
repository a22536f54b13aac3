// The browser's own API, since expo-location's web watch reports no errors and loses its id when restarted.
import { ADVICE } from './browser.web';

export const LOCATION_REMEDIES = {
  denied: { instructions: ADVICE.allowLocation },
  // A browser does not say that it was given an approximate position. It only reports one that is vague.
  vague: ADVICE.bePrecise && {
    instructions: `${ADVICE.bePrecise} If it is on, move near a window or outside.`,
  },
  insecure: { instructions: 'Ask your admin for the app’s https:// address.' },
};

export function watchPosition({ onFix, onBlocked }) {
  if (!window.isSecureContext) {
    onBlocked('insecure');
    return () => {};
  }
  const id = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked: false }),
    // Other errors pass by themselves, or end in the caller's own time limit.
    (error) => error.code === error.PERMISSION_DENIED && onBlocked('denied'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
