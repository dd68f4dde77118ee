/**
 * Excludes all app data from Android's cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup="false"` alone no longer stops the transfer.
 */
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const EXCLUSIONS = [{ exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) }];

const RULES = {
  "data-extraction-rules": { "cloud-backup": EXCLUSIONS, "device-transfer": EXCLUSIONS },
};

async function writeRules(config) {
  const { platformProjectRoot } = config.modRequest;
  await XML.writeXMLAsync({
    path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: RULES,
  });
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return config;
}

module.exports = function withoutDataExtraction(config) {
  return withPlugins(config, [
    [withDangerousMod, ["android", writeRules]],
    [withAndroidManifest, referenceRules],
  ]);
};
