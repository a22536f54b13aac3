// What only a browser needs. A phone's app is installed, and its storage is never erased.
export const ADVICE = { installSteps: null, erasesStorage: false };

export function watchBrowser() {}

export function askToKeepStorage() {}

export const promptToInstall = () => false;
