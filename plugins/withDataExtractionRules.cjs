const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesFile(config) {
  const fileName = `${RESOURCE_NAME}.xml`;
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
  return config;
}

function setManifestAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, allowBackup=false stops cloud backup but not device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  const configWithRulesFile = withDangerousMod(config, ['android', copyRulesFile]);
  return withAndroidManifest(configWithRulesFile, setManifestAttribute);
};
