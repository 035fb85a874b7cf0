const { withAppDelegate } = require('expo/config-plugins');

// The databases' key never leaves the phone, so a copy restored from iCloud could not be opened.
// The folder is the one that platform/database.ts uses. Android has `allowBackup` for this.
const EXCLUDE_DATABASES = `
    var books = FileManager.default.urls(for: .libraryDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("books", isDirectory: true)
    try? FileManager.default.createDirectory(at: books, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? books.setResourceValues(noBackup)
`;

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no launch method to extend');
    if (!contents.includes('isExcludedFromBackup')) {
      mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE_DATABASES);
    }
    return mod;
  });
