/**
 * The CAMERA permission makes Google Play hide the app from devices without an autofocus rear
 * camera. Those devices can still import photos, so both features are declared optional.
 */
const { withAndroidManifest } = require("expo/config-plugins");

const OPTIONAL_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

function declareOptionalFeatures(config) {
  config.modResults.manifest["uses-feature"] = OPTIONAL_FEATURES.map((name) => ({
    $: { "android:name": name, "android:required": "false" },
  }));
  return config;
}

module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, declareOptionalFeatures);
};
