const LOADER = '__loadBundleAsync';

// Metro gathers what on-demand screens share into one script, which Expo would load with the page. The first load would
// then grow with every screen, so the build takes it out of the page and it is fetched through Metro's loader hook.
export default function loadSharedCodeOnDemand() {
  const { sharedCode } = document.documentElement.dataset;
  const load = window[LOADER];
  if (sharedCode) window[LOADER] = (script) => load(sharedCode).then(() => load(script));
}
