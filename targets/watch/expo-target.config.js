const GROUPS = 'com.apple.security.application-groups';

module.exports = config => ({
    type: 'watch',
    name: 'BusBoardWatch',
    displayName: config.name,
    bundleIdentifier: '.watch',
    deploymentTarget: '10.0',
    icon: '../../assets/icon.png',
    entitlements: { [GROUPS]: config.ios.entitlements[GROUPS] },
});
