/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'RainsweepWidgets',
  displayName: config.name,
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '11.0',
  colors: { $accent: '#8FDCF5', $widgetBackground: '#0A1936' },
  entitlements: { 'com.apple.security.application-groups': ['group.app.rainsweep.watch'] },
});
