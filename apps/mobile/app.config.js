const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

/** Returns the iOS permission prompts of one locale file. */
function readPermissionPrompts(localePath) {
  const { permissions } = JSON.parse(readFileSync(localePath, 'utf8'));
  return {
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
  };
}

/** Extends app.json with the permission prompts in every interface language. */
module.exports = ({ config, projectRoot }) => {
  const localeDirectory = path.join(
    projectRoot,
    '../../packages/i18n/src/locales'
  );
  const locales = Object.fromEntries(
    readdirSync(localeDirectory).map((fileName) => [
      path.basename(fileName, '.json'),
      { ios: readPermissionPrompts(path.join(localeDirectory, fileName)) },
    ])
  );
  return {
    ...config,
    locales,
    ios: { ...config.ios, infoPlist: { ...locales.en.ios } },
  };
};
