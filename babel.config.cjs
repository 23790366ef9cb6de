module.exports = {
    presets: [require.resolve('expo/internal/babel-preset')],
    // Leaves the parts of Paper that the app does not use out of its bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
