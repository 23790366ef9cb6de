import assert from 'node:assert/strict';
import { basename, join } from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { APPS } from './apps.js';
import { assertHolds, assertSameSet } from './expectations.js';
import { autolinked, filesUnder, generatedProject, readText } from './workspace.js';

const GROUPS = 'com.apple.security.application-groups';
const ICLOUD = 'com.apple.developer.ubiquity-kvstore-identifier';
const ON_EVERY_APPLE_DEVICE = ['glance-share', 'cloud-key-value', 'expo-file-system', 'react-native-screens'];
const NOT_ON_TV = ['react-native-maps', 'expo-widgets', 'expo-location', 'expo-brightness', '@expo/dom-webview'];

const phaseFiles = (target, isa) =>
    target.props.buildPhases
        .filter(phase => phase.props.isa === isa)
        .flatMap(phase => phase.props.files.map(file => file.props.fileRef));

/** Each target by name, with what the checks ask about. */
function targetsOf(ios) {
    const { rootObject } = XcodeProject.open(join(ios, 'BusBoard.xcodeproj/project.pbxproj'));
    const settingsOf = owner => owner.props.buildConfigurationList.props.buildConfigurations.at(-1).props.buildSettings;
    const readPlist = path => plist.default.parse(readText(ios, path));

    return Object.fromEntries(
        rootObject.props.targets.map(target => {
            const settings = { ...settingsOf(rootObject), ...settingsOf(target) };
            const folders = (target.props.fileSystemSynchronizedGroups ?? []).map(group => group.props.path);
            const sources = [
                ...phaseFiles(target, 'PBXSourcesBuildPhase').map(file => file.props.path),
                ...folders.flatMap(folder => filesUnder(join(ios, '../targets', folder), '.swift')),
            ];
            const facts = {
                settings,
                id: settings.PRODUCT_BUNDLE_IDENTIFIER,
                info: readPlist(settings.INFOPLIST_FILE),
                entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
                sources: sources.map(path => basename(path)),
                embeds: phaseFiles(target, 'PBXCopyFilesBuildPhase').map(file => file.props.path.split('.')[0]),
                needs: target.props.dependencies.map(dependency => dependency.props.target.props.name),
            };
            return [target.props.name, facts];
        }),
    );
}

/** `embedding` lists every target with those that it must build and carry. */
function assertTargets(targets, embedding, usageKeys) {
    const app = targets.BusBoard;
    assertSameSet(Object.keys(targets), Object.keys(embedding), 'targets');

    for (const [name, { id, settings, info, entitlements, embeds, needs }] of Object.entries(targets)) {
        const asked = Object.keys(info).filter(key => /UsageDescription|BackgroundModes|LiveActivities/.test(key));

        assertSameSet(embeds, embedding[name], `embedded in ${name}`);
        assertSameSet(needs, embedding[name], `built before ${name}`);
        embeds.forEach(inner => assert.ok(targets[inner].id.startsWith(`${id}.`), `${inner}'s id must extend ${id}`));
        assertSameSet(
            Object.keys(entitlements),
            name === 'BusBoard' ? [GROUPS, ICLOUD] : [GROUPS],
            `${name} entitlements`,
        );
        assertSameSet(asked, name === 'BusBoard' ? usageKeys : [], `${name} permissions`);
        assert.deepEqual(entitlements[GROUPS], [settings.APP_GROUP], `${name} is not in the app group`);
        assert.equal(info.AppGroup, '$(APP_GROUP)', `${name} cannot find the app group`);
    }
    assert.equal(app.entitlements[ICLOUD], `$(TeamIdentifierPrefix)${app.id}`);
    assert.ok(app.info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('busboard'));
}

function assertSceneLifeCycle(ios, { info }) {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    assert.match(readText(ios, 'BusBoard/AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(readText(ios, 'BusBoard/AppDelegate.swift'), /UIWindow\(frame/);
}

/** The package that the project's Podfile finds under React Native's name. */
const reactNativeOf = ios => JSON.parse(readText(ios, '../node_modules/react-native/package.json'));

/** CocoaPods skips an Expo module whose podspec lacks the platform. React Native's code generation skips nothing. */
function linkedPackages(app) {
    const { modules, libraries } = autolinked(app);
    const fits = podspec => app !== APPS.tv || /tvos|min_supported_versions/.test(readText(podspec));
    const podspecOf = ({ pods: [pod] }) => join(pod.podspecDir, `${pod.podName}.podspec`);

    libraries.forEach(({ name, platforms }) => assert.ok(fits(platforms.ios.podspecPath), `${name} has no tvOS build`));
    return [
        ...modules.filter(module => fits(podspecOf(module))).map(module => module.packageName),
        ...libraries.map(library => library.name),
    ];
}

export function checkIos() {
    const ios = join(generatedProject(APPS.ios), 'ios');
    const targets = targetsOf(ios);
    const shared = ['Snapshot.swift', 'FaceProvider.swift'];

    assertTargets(
        targets,
        {
            BusBoard: ['ExpoWidgetsTarget', 'BusBoardWatch'],
            ExpoWidgetsTarget: [],
            BusBoardWatch: ['BusBoardComplication'],
            BusBoardComplication: [],
        },
        ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'],
    );
    assertSceneLifeCycle(ios, targets.BusBoard);
    assert.equal(
        reactNativeOf(ios).version,
        JSON.parse(readText(ios, '../node_modules/expo/bundledNativeModules.json'))['react-native'],
    );
    assertSameSet(targets.ExpoWidgetsTarget.sources, ['index.swift', 'NextBus.swift'], 'widget sources');
    assert.match(readText(ios, 'ExpoWidgetsTarget/NextBus.swift'), /struct Snapshot:.*provider: FaceProvider\(\)/s);
    assertSameSet(targets.BusBoardWatch.sources, [...shared, 'WatchApp.swift', 'PhoneLink.swift'], 'watch sources');
    assertSameSet(targets.BusBoardComplication.sources, [...shared, 'Complication.swift'], 'complication sources');
    assert.equal(targets.BusBoardWatch.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, targets.BusBoard.id);
    assertHolds(
        linkedPackages(APPS.ios),
        { present: [...ON_EVERY_APPLE_DEVICE, ...NOT_ON_TV], absent: ['react-native-tvos'] },
        'iOS autolinking',
    );
}

export function checkTv() {
    const ios = join(generatedProject(APPS.tv), 'ios');
    const targets = targetsOf(ios);

    assertTargets(targets, { BusBoard: ['TopShelf'], TopShelf: [] }, []);
    assertSceneLifeCycle(ios, targets.BusBoard);
    assert.equal(reactNativeOf(ios).name, 'react-native-tvos');
    Object.values(targets).forEach(({ settings }) => assert.equal(settings.SDKROOT, 'appletvos'));
    assert.equal(targets.TopShelf.info.NSExtension.NSExtensionPointIdentifier, 'com.apple.tv-top-shelf');
    assertSameSet(targets.TopShelf.sources, ['Snapshot.swift', 'ShelfProvider.swift'], 'top shelf sources');
    assert.match(readText(ios, 'Podfile'), /^ENV\['EXPO_TV'\] = '1'.*platform :tvos/s);
    assert.match(readText(ios, '.xcode.env'), /^export EXPO_TV=1$/m);
    assertHolds(linkedPackages(APPS.tv), { present: ON_EVERY_APPLE_DEVICE, absent: NOT_ON_TV }, 'TV autolinking');
}
