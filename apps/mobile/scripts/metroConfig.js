const { getDefaultConfig } = require('expo/metro-config');

/** With `inlineRequires`, a module is evaluated when one of its exports is first used. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
