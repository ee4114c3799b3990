const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// NativeWind's native default is 14 px per rem, which would shrink every size on a phone.
module.exports = withNativeWind(config, { input: './src/ui/global.css', inlineRem: 16 });
