// The name of this folder matters: the watch app must be added first, or this is embedded in the phone app.
module.exports = config => ({
    type: 'watch-widget',
    name: 'BusBoardComplication',
    displayName: config.name,
    bundleIdentifier: '.watch.complication',
    deploymentTarget: '10.0',
    // Left empty, it takes the app's group.
    entitlements: {},
});
