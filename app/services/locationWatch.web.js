// The browser's own API, since expo-location's web watch reports no errors and loses its id when restarted.

export const LOCATION_REMEDIES = {
  denied: {
    instructions: 'Open the site settings beside your browser’s address bar, allow location, then try again.',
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
