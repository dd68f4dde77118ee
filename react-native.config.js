module.exports = {
  dependencies: {
    // Android autolinking skips this package because of its unimodule.json, unless it is listed.
    "onnxruntime-react-native": { platforms: { android: {} } },
  },
};
