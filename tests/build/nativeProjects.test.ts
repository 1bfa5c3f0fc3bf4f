import { setUpNativeProjects } from './prebuild';

const { readProjectFile } = setUpNativeProjects();

const listMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, match]) => match).sort();

describe('iOS', () => {
  const readInfoPlist = () => readProjectFile('ios/Rainsweep/Info.plist');

  it('has only the background modes that alerts need', () => {
    const [modes = ''] = listMatches(readInfoPlist(), /UIBackgroundModes<\/key>(.*?)<\/array>/gs);

    expect(listMatches(modes, /<string>(.*?)</g)).toEqual(['fetch', 'location', 'processing']);
  });

  it('explains only location, motion, and the local network that the dev client removes from release builds', () => {
    expect(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription/g)).toEqual([
      'LocalNetwork',
      'LocationAlwaysAndWhenInUse',
      'LocationWhenInUse',
      // expo-location always links Core Motion, and App Store Connect then requires this key (ITMS-90683).
      'Motion',
    ]);
  });

  it('requires TLS', () => {
    expect(readInfoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('may send time-sensitive notifications', () => {
    expect(readProjectFile('ios/Rainsweep/Rainsweep.entitlements')).toContain('usernotifications.time-sensitive');
  });
});

describe('Android', () => {
  it('requests only location, network and vibration', () => {
    const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

    expect(
      listMatches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
    ).toEqual(['ACCESS_BACKGROUND_LOCATION', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
  });
});
