const { getDefaultConfig } = require('expo/metro-config');

const SYMBOL_FONTS = '@expo-google-fonts/material-symbols';

const config = getDefaultConfig(__dirname);

// On Android, expo-router imports this package's index, which would bundle 14 icon fonts that the app never draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    // The hoisted expo-asset belongs to a later SDK.
    name === 'expo-asset'
      ? require.resolve(name, { paths: [require.resolve('expo')] })
      : name === SYMBOL_FONTS
        ? `${SYMBOL_FONTS}/useFonts`
        : name,
    platform,
  );

module.exports = config;
