// Expo's transformer, which is also given the manual's pages as modules.
const { getDefaultConfig } = require('expo/metro-config');
const { isPage, moduleOf } = require('./manual-transformer');

const expo = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);

module.exports = {
  ...expo,
  transform: (file) => expo.transform(isPage(file.filename) ? { ...file, src: moduleOf(file.src) } : file),
};
