import browserAdvice from '../utils/browserAdvice';

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)';
const MAC = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)';
const CHROME = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

test.each([
  ['Safari', `${IPHONE} Version/26.0 Mobile/15E148 Safari/604.1`, 5, /•••/, true],
  ['Chrome on iOS', `${IPHONE} CriOS/140.0 Mobile/15E148 Safari/604.1`, 5, /address bar/, true],
  ['Firefox on iOS', `${IPHONE} FxiOS/143.0 Mobile/15E148 Safari/604.1`, 5, /menu/, true],
  ['a view inside an iOS app', `${IPHONE} Mobile/15E148`, 5, /Open this page in Safari/, true],
  ['an iPad', `${MAC} Version/26.0 Safari/605.1.15`, 5, /Add to Home Screen/, true],
  ['Safari on a Mac', `${MAC} Version/26.0 Safari/605.1.15`, 0, /Add to Dock/, true],
  ['Chrome on a Mac', `${MAC} ${CHROME}`, 0, /install icon/, false],
  ['Firefox on a Mac', `${MAC} Gecko/20100101 Firefox/143.0`, 0, /^$/, false],
  ['Chrome on Android', `Mozilla/5.0 (Linux; Android 10; K) ${CHROME}`, 5, /or Install/, false],
  [
    'Samsung Internet',
    `Mozilla/5.0 (Linux; Android 10; K) SamsungBrowser/28.0 ${CHROME}`,
    5,
    /Add to, and/,
    false,
  ],
  ['a view inside an Android app', `Mozilla/5.0 (Linux; Android 10; K; wv) ${CHROME}`, 5, /in Chrome/, false],
])(
  '%s gets its own steps, and none once installed',
  (name, userAgent, maxTouchPoints, steps, erasesStorage) => {
    const advice = browserAdvice({ userAgent, maxTouchPoints, isInstalled: false });
    expect(advice.installSteps?.join(' ') ?? '').toMatch(steps);
    expect(advice.erasesStorage).toBe(erasesStorage);

    const installed = browserAdvice({ userAgent, maxTouchPoints, isInstalled: true });
    expect(installed).toMatchObject({ installSteps: null, erasesStorage: false });
    expect(installed.allowLocation + installed.allowCamera).not.toContain('address bar');
  },
);
