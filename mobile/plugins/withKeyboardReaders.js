const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGED_BY_A_READER = ['keyboard', 'keyboardHidden', 'navigation'];

/** Android restarts an app when a reader pairs or wakes, unless the app handles these changes. */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults);
    const handled = [...activity['android:configChanges'].split('|'), ...CHANGED_BY_A_READER];
    activity['android:configChanges'] = [...new Set(handled)].join('|');
    return project;
  });
