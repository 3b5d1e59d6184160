const { unstable_transformerPath: expoTransformer } = require('expo/metro-config');

const { transform } = require(expoTransformer);
const compiled = new Map();

/** Metro's compile step for the bundles that are only checked. A file that never names its platform is compiled once for both. */
exports.transform = async (config, root, file, source, options) => {
  const compile = () => transform(config, root, file, source, options);
  if (options.type !== 'module' || /Platform|EXPO_OS/.test(source)) return compile();
  if (!compiled.has(file)) compiled.set(file, compile());
  return structuredClone(await compiled.get(file));
};
