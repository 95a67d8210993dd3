const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release build inlines the API URL, which Metro's cache key omits. Without this, a build reuses
// the URL of the previous one.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
