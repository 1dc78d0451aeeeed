// Checks the output of `expo export --source-maps` and `expo prebuild`.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const { test } = require("node:test");
const { AndroidConfig } = require("expo/config-plugins");

function listBundledSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = fs.readdirSync(directory).find((fileName) => fileName.endsWith(".map"));
  return JSON.parse(fs.readFileSync(`${directory}/${mapName}`, "utf8")).sources;
}

async function readManifest(sourceSet) {
  const manifestPath = `android/app/src/${sourceSet}/AndroidManifest.xml`;
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function listPermissions(manifest) {
  return [...manifest["uses-permission"], ...(manifest["uses-permission-sdk-23"] ?? [])].map(({ $: attributes }) => ({
    name: attributes["android:name"].replace("android.permission.", ""),
    isRemoved: attributes["tools:node"] === "remove",
    maxSdkVersion: attributes["android:maxSdkVersion"],
    flags: attributes["android:usesPermissionFlags"],
  }));
}

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle holds the real sensor service`, () => {
    assert.ok(listBundledSources(platform).includes("/src/sensors/SensorService.js"));
  });

  test(`the ${platform} bundle holds no development code`, () => {
    const developmentSources = listBundledSources(platform).filter((source) =>
      /^\/(dev|test|e2e|bench)\//.test(source),
    );

    assert.deepEqual(developmentSources, []);
  });
}

test("Android requests only the expected permissions", async () => {
  const requested = listPermissions(await readManifest("main")).filter(({ isRemoved }) => !isRemoved);

  assert.deepEqual(Object.fromEntries(requested.map(({ name, maxSdkVersion }) => [name, maxSdkVersion ?? "all"])), {
    ACCESS_COARSE_LOCATION: "30",
    ACCESS_FINE_LOCATION: "30",
    BLUETOOTH: "all",
    BLUETOOTH_ADMIN: "all",
    BLUETOOTH_CONNECT: "all",
    BLUETOOTH_SCAN: "all",
    CAMERA: "all",
    INTERNET: "all",
    READ_EXTERNAL_STORAGE: "32",
    VIBRATE: "all",
    WRITE_EXTERNAL_STORAGE: "32",
  });
});

test("an Android release build removes INTERNET", async () => {
  const internet = listPermissions(await readManifest("release")).find(({ name }) => name === "INTERNET");

  assert.equal(internet.isRemoved, true);
});

test("Android's Bluetooth scan is never used for location", async () => {
  const scan = listPermissions(await readManifest("main")).find(({ name }) => name === "BLUETOOTH_SCAN");

  assert.equal(scan.flags, "neverForLocation");
});

test("Android's cloud backup is off", async () => {
  const { application } = await readManifest("main");

  assert.equal(application[0].$["android:allowBackup"], "false");
});

test("Android is built without the barcode scanner", () => {
  assert.match(fs.readFileSync("android/gradle.properties", "utf8"), /barcode-scanner-enabled=false/);
});

test("iOS declares only the expected usage descriptions", () => {
  const keys = fs.readFileSync("ios/Gaugebook/Info.plist", "utf8").match(/NS\w+UsageDescription/g);

  // expo-dev-client adds the local network key, and strips it from a release build.
  assert.deepEqual(keys.sort(), [
    "NSBluetoothAlwaysUsageDescription",
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS has German permission texts", () => {
  assert.match(fs.readFileSync("ios/Gaugebook/Supporting/de.lproj/InfoPlist.strings", "utf8"), /Messgeräte/);
});
