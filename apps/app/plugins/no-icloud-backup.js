// op-sqlite keeps its databases in the app's Library folder, which iOS copies to iCloud. They hold personal data
// that an erasure could not reach there, and a phone restored from them would send as the old device.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE = `    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    for var folder in FileManager.default.urls(for: .libraryDirectory, in: .userDomainMask) {
      try? folder.setResourceValues(notBackedUp)
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('The AppDelegate has no launch method to turn backups off in.');
    if (!contents.includes(EXCLUDE)) mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE}`);
    return mod;
  });
