/**
 * Writes a manifest for the release build type alone. It outranks the main manifest and those of
 * libraries, while debug builds keep the network access that Metro needs.
 */
const path = require("node:path");

const { withDangerousMod, XML } = require("expo/config-plugins");

const REMOVED_PERMISSIONS = [
  "android.permission.INTERNET",
  // No npm package declares this one, but Maven dependencies such as AndroidX Media3 do.
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** expo-camera's manifest asks Google Play services to download ML Kit's barcode scanner. */
const ML_KIT_DOWNLOAD_REQUEST = "com.google.mlkit.vision.DEPENDENCIES";

function createRemovalNode(name) {
  return { $: { "android:name": name, "tools:node": "remove" } };
}

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": REMOVED_PERMISSIONS.map(createRemovalNode),
    application: [{ "meta-data": [createRemovalNode(ML_KIT_DOWNLOAD_REQUEST)] }],
  },
};

async function writeReleaseManifest(config) {
  await XML.writeXMLAsync({
    path: path.join(config.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
    xml: RELEASE_MANIFEST,
  });
  return config;
}

module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, ["android", writeReleaseManifest]);
};
