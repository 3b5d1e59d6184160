const babelJest = require('babel-jest');

/** Jest's Babel step, with one cache for iOS and Android. Babel writes the platform only where a file reads `EXPO_OS`. */
exports.createTransformer = ({ platform }) => {
  const [own, common] = [platform, 'ios'].map((platform) =>
    // As jest-expo has it, with the React Compiler on, as it is in the app.
    babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
    }),
  );
  const namesPlatform = (source) => source.includes('EXPO_OS');
  return {
    ...own,
    process: (source, ...rest) => (namesPlatform(source) ? own : common).process(source, ...rest),
    getCacheKey: (source, file, options) =>
      common.getCacheKey(source, file, { ...options, configString: namesPlatform(source) ? platform : '' }),
  };
};
