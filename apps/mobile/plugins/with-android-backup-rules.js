/* global __dirname */
const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = path.join(__dirname, 'android-backup-rules');

async function copyRuleFiles(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
  await fs.cp(RULES_DIRECTORY, resourceDirectory, { recursive: true });
  return modConfig;
}

function referenceRuleFiles(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** Limits Android's own backup, and its transfer to a new phone, to the backup file. */
module.exports = function withAndroidBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', copyRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
