// NetInfo misses the browser's online and offline events wherever `navigator.connection` exists.
export default function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
