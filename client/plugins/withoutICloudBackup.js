const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_DATABASE_FOLDER = `    // The drink log must not leave the phone through an iCloud backup.
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? databaseFolder.setResourceValues(backupValues)

`;

const excludeDatabaseFolder = (appDelegate) => {
  if (appDelegate.includes(EXCLUDE_DATABASE_FOLDER)) return appDelegate;
  if (!LAUNCH.test(appDelegate)) {
    throw new Error("AppDelegate.swift has no didFinishLaunchingWithOptions, so the log would be backed up.");
  }
  return appDelegate.replace(LAUNCH, (opening) => opening + EXCLUDE_DATABASE_FOLDER);
};

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDatabaseFolder(mod.modResults.contents);
    return mod;
  });

module.exports.excludeDatabaseFolder = excludeDatabaseFolder;
