import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const FIRST_LAUNCH_STATEMENT = /let delegate = ReactNativeDelegate\(\)/;

/** Creates the directory first: on the first launch, expo-sqlite has not created it yet. */
const BACKUP_EXCLUSION_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Excludes expo-sqlite's default directory, Documents/SQLite, from iCloud and computer backups at
 * every launch. Neither expo-sqlite nor expo-file-system exposes that flag to JavaScript.
 * Prebuild fails if the template no longer matches FIRST_LAUNCH_STATEMENT.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      tag: 'database-backup-exclusion',
      anchor: FIRST_LAUNCH_STATEMENT,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
