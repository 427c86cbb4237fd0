const { getDefaultConfig } = require('expo/metro-config');

const SYMBOL_FONTS = '@expo-google-fonts/material-symbols';

const config = getDefaultConfig(__dirname);

// On Android, expo-router imports this package's index, which would bundle 14 icon fonts that the app never draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    // The hoisted expo-asset belongs to a later SDK.
    name === 'expo-asset'
      ? { ...context, originModulePath: require.resolve('expo/package.json') }
      : context,
    name === SYMBOL_FONTS ? `${SYMBOL_FONTS}/useFonts` : name,
    platform,
  );

module.exports = config;
