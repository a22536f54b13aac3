const { withAppBuildGradle } = require('expo/config-plugins');

const RELEASE_SIGNING = /(buildTypes \{[^]*?release \{[^]*?signingConfig signingConfigs\.)debug/;

const UPLOAD_KEY = `signingConfigs {
        upload {
            if (findProperty('LEAVE_CLAIMS_KEYSTORE')) {
                storeFile file(findProperty('LEAVE_CLAIMS_KEYSTORE'))
            }
            storePassword findProperty('LEAVE_CLAIMS_KEYSTORE_PASSWORD')
            keyAlias findProperty('LEAVE_CLAIMS_KEY_ALIAS')
            keyPassword findProperty('LEAVE_CLAIMS_KEYSTORE_PASSWORD')
        }`;

// Expo's template signs a release with the debug key, which is public: anyone could sign an update to that app.
// The company's key is named in Gradle's own properties, outside the project.
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const template = gradle.modResults.contents;
    if (template.includes(UPLOAD_KEY)) return gradle;
    if (!RELEASE_SIGNING.test(template)) throw new Error('build.gradle has no release signing to replace.');
    const contents = template.replace(RELEASE_SIGNING, '$1upload').replace('signingConfigs {', UPLOAD_KEY);
    return { ...gradle, modResults: { ...gradle.modResults, contents } };
  });
