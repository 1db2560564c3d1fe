// @ts-check
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(backupValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Marks expo-sqlite's directory as excluded from iCloud and device backups at each launch.
 * async-storage excludes its own directory.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIcloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'icloud-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
