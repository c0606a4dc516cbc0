const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaults.resolver;

module.exports = mergeConfig(defaults, {
  // Babel writes the address into the code, so code cached for another address is stale.
  cacheVersion: `backend=${process.env.MASMA_BACKEND_URL ?? ''}`,
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
});
