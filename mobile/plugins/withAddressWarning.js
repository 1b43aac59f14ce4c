const { WarningAggregator, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function warn(project) {
  WarningAggregator.addWarningForPlatform(
    project.modRequest.platform,
    'EXPO_PUBLIC_API_URL',
    "A release build needs the server's https:// address. Set it in mobile/.env.local.",
  );
  return project;
}

/** Such a build succeeds, and then only ever says that the server is out of reach. */
module.exports = (config) =>
  process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
    ? config
    : withInfoPlist(withAndroidManifest(config, warn), warn);
