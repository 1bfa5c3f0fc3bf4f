const { withGradleProperties, withXcodeProject } = require('expo/config-plugins');

/** The watchOS targets inherit this project-level build setting, and their Info.plist files refer to it. */
function withWatchOsSettings(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('RAINSWEEP_API_URL', JSON.stringify(config.extra.apiUrl));
    return modConfig;
  });
}

/** wear/build.gradle.kts reads these from android/gradle.properties. */
function withWearOsSettings(config) {
  const valueByKey = {
    'rainsweep.apiUrl': config.extra.apiUrl,
    'rainsweep.applicationId': config.android.package,
    'rainsweep.versionCode': String(config.android.versionCode ?? 1),
    'rainsweep.versionName': config.version,
  };
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => !(item.key in valueByKey)),
      ...Object.entries(valueByKey).map(([key, value]) => ({ type: 'property', key, value })),
    ];
    return modConfig;
  });
}

module.exports = (config) => withWearOsSettings(withWatchOsSettings(config));
