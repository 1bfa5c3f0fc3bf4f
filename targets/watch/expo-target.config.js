/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'RainsweepWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '11.0',
  icon: '../../assets/brand/icon.png',
  colors: { $accent: '#8FDCF5' },
  entitlements: { 'com.apple.security.application-groups': ['group.app.rainsweep.watch'] },
});
