// Where each browser keeps its way to install a web app, and its permissions. No API tells, so the user agent has to.

const SHARE_SHEET = 'Choose Add to Home Screen. It may be under More.';

// The first match counts. A view inside another app, such as a mail or chat app, cannot install anything.
const INSTALL_STEPS = {
  ios: [
    [
      /^(?!.*Safari\/)|GSA\/|FBAN|Instagram|Line\//,
      ['Open this page in Safari.', 'Tap Share there.', SHARE_SHEET],
    ],
    [/CriOS/, ['Tap Share, in the address bar.', SHARE_SHEET]],
    [/FxiOS|EdgiOS/, ['Open the browser’s menu, and tap Share.', SHARE_SHEET]],
    [/Safari/, ['Tap Share. It may be under the ••• button.', SHARE_SHEET]],
  ],
  android: [
    [/; wv\)/, ['Open this page in Chrome.', 'Open its menu, and choose Add to Home screen.']],
    [/SamsungBrowser/, ['Open the browser’s menu.', 'Choose Add to, and then Home screen.']],
    [/./, ['Open the browser’s menu.', 'Choose Add to Home screen, or Install.']],
  ],
  desktop: [
    [/Chrome/, ['Click the install icon at the end of the address bar.']],
    [/Macintosh.*Safari/, ['Open the File menu, and choose Add to Dock.']],
  ],
};

function systemOf({ userAgent, maxTouchPoints }) {
  // An iPad calls itself a Mac.
  if (/iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1)) return 'ios';
  return /Android/.test(userAgent) ? 'android' : 'desktop';
}

function adviceOnIos({ userAgent, isInstalled }) {
  // An app on the Home Screen follows Safari's settings, whichever browser put it there.
  const isSafari = isInstalled || !/CriOS|FxiOS|EdgiOS/.test(userAgent);
  const place = `Settings › Privacy & Security › Location Services › ${isSafari ? 'Safari Websites' : 'your browser'}`;
  const again = `Then ${isInstalled ? 'close this app and open it again' : 'reload this page'}, and tap Allow.`;
  return {
    allowLocation: `In ${place}, choose While Using the App. ${again}`,
    allowCamera: `Allow the camera in Settings › Apps › ${isSafari ? 'Safari' : 'your browser'}. ${again}`,
    bePrecise: `Turn on Precise Location in ${place}.`,
  };
}

function adviceElsewhere(system, { isInstalled }) {
  const ofApp =
    system === 'android'
      ? 'Touch and hold this app’s icon, open Site settings'
      : 'Open App info from this window’s menu';
  const place = isInstalled ? ofApp : 'Open the site settings beside your browser’s address bar';
  return {
    allowLocation: `${place}, allow location, then try again.`,
    allowCamera: `${place}, allow the camera, then try again.`,
    bePrecise:
      system === 'android'
        ? 'Turn on Use precise location in Settings › Apps › your browser › Permissions › Location.'
        : null,
  };
}

/** `browser` is `{userAgent, maxTouchPoints, isInstalled}`. There are no `installSteps` where nothing can be installed. */
export default function browserAdvice(browser) {
  const system = systemOf(browser);
  const [, steps = null] = INSTALL_STEPS[system].find(([pattern]) => pattern.test(browser.userAgent)) ?? [];
  const isApple = system === 'ios' || /Macintosh(?!.*Chrome).*Safari/.test(browser.userAgent);
  return {
    isPhone: system !== 'desktop',
    installSteps: browser.isInstalled ? null : steps,
    // Safari erases a site's storage after 7 days without a visit, unless the site is installed.
    erasesStorage: isApple && !browser.isInstalled,
    ...(system === 'ios' ? adviceOnIos(browser) : adviceElsewhere(system, browser)),
  };
}
