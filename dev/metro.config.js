const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// src/ and node_modules/ are outside this Expo root.
config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
