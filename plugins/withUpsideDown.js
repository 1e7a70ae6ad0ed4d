const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android leaves out reverse portrait by default, and a windscreen mount can need it. */
module.exports = function withUpsideDown(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:screenOrientation'] = 'fullUser';
    return manifestConfig;
  });
};
