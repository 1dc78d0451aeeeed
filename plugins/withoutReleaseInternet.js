const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Removes INTERNET from Android release builds. `blockedPermissions` would also cut debug builds off from Metro. */
module.exports = function withoutReleaseInternet(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      await fs.mkdir(releaseDirectory, { recursive: true });
      await fs.writeFile(path.join(releaseDirectory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
