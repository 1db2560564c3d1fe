const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Korean text stays UTF-8 instead of becoming escapes of twice the size.
config.transformer.minifierConfig.output.ascii_only = false;

// The update address is inlined by Babel. Without this, a cached build could keep another build's address.
config.cacheVersion = `rules-url:${process.env.EXPO_PUBLIC_RULES_URL ?? ''}`;

module.exports = config;
