import { parse } from '@bacons/xcode/json';

import { PREBUILD_API_URL, setUpNativeProjects } from './prebuild';

/** The fields that these tests read, from several kinds of Xcode object. References are object ids. */
interface XcodeObject {
  isa: string;
  name: string;
  path: string;
  fileRef: string;
  files: string[];
  buildPhases: string[];
  fileSystemSynchronizedGroups: string[];
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

const { readProjectFile } = setUpNativeProjects();

let objectById: Record<string, XcodeObject>;
beforeAll(() => {
  objectById = parse(readProjectFile('ios/Rainsweep.xcodeproj/project.pbxproj')).objects as typeof objectById;
});

const getObject = (id: string) => objectById[id]!;
const findObject = (isa: string, name?: string) =>
  Object.values(objectById).find((object) => object.isa === isa && object.name === name)!;
const findTarget = (name: string) => findObject('PBXNativeTarget', name);

function listEmbeddedProducts(targetName: string): string[] {
  const phases = findTarget(targetName).buildPhases.map(getObject);
  const fileIds = phases.filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase').flatMap((phase) => phase.files);
  return fileIds.map((fileId) => getObject(getObject(fileId).fileRef).path);
}

describe('watchOS', () => {
  it('embeds the watch app in the phone app', () => {
    expect(listEmbeddedProducts('Rainsweep')).toEqual(['RainsweepWatch.app']);
  });

  it('embeds the widgets in the watch app', () => {
    expect(listEmbeddedProducts('RainsweepWatch')).toEqual(['RainsweepWidgets.appex']);
  });

  it('sets the server address for the whole project, in debug and release', () => {
    const { buildConfigurations } = getObject(findObject('PBXProject').buildConfigurationList);

    const addresses = buildConfigurations.map((id) => getObject(id).buildSettings.RAINSWEEP_API_URL);

    expect(addresses).toEqual([PREBUILD_API_URL, PREBUILD_API_URL]);
  });

  describe.each([
    ['RainsweepWatch', 'watch'],
    ['RainsweepWidgets', 'watch-widget'],
  ])('%s', (targetName, directoryName) => {
    it('compiles its own directory and the shared one', () => {
      const paths = findTarget(targetName).fileSystemSynchronizedGroups.map((id) => getObject(id).path);

      expect(paths).toEqual([directoryName, '_shared']);
    });

    it('takes the server address from the project', () => {
      expect(readProjectFile(`targets/${directoryName}/Info.plist`)).toContain('$(RAINSWEEP_API_URL)');
    });

    it('is entitled to the app group that holds the last location', () => {
      const [appGroup] = /group\.app[\w.]+/.exec(readProjectFile('targets/_shared/LocationStore.swift'))!;

      expect(readProjectFile(`ios/.targets/${targetName}/generated.entitlements`)).toContain(`>${appGroup}<`);
    });
  });
});

describe('Wear OS', () => {
  it('receives the server address', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(`rainsweep.apiUrl=${PREBUILD_API_URL}`);
  });

  it('receives every property that its build reads', () => {
    const writtenKeys = readProjectFile('android/gradle.properties').match(/^rainsweep\.\w+/gm);
    const readKeys = readProjectFile('targets/wear/build.gradle.kts').match(/(?<=getProperty\(")[\w.]+/g);

    expect(readKeys!.sort()).toEqual(writtenKeys!.sort());
  });
});
