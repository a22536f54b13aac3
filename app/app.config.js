const { version } = require('./package.json');

module.exports = {
  name: 'Leave Claims',
  slug: 'leave-claims',
  scheme: 'leaveclaims',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.leaveclaims' },
  android: { package: 'app.leaveclaims' },
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.LEAVE_CLAIMS_SERVER_URL ?? '' },
};
