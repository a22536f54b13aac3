/** Calls the listener with each storage key that another tab writes. Returns the function that removes it. */
export default function watchOtherTabs(listener) {
  const onStorage = ({ key }) => key && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
