const palette = require("./src/theme/palette.json");
const { ios: permissionTexts } = require("./src/locales/native/en.json");
const { version } = require("./package.json");

module.exports = {
  name: "Gaugebook",
  slug: "gaugebook",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./src/locales/native/en.json", de: "./src/locales/native/de.json" },
  ios: {
    bundleIdentifier: "app.gaugebook",
    buildNumber: "2",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: "app.gaugebook",
    versionCode: 2,
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.RECORD_AUDIO"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palette.fixed.accentFill,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    "./plugins/withoutReleaseInternet",
    "expo-font",
    "expo-sqlite",
    "expo-mail-composer",
    // Both languages run left to right, and a mirrored layout would reverse the keypad.
    ["expo-localization", { supportedLocales: ["en", "de"], supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: palette.light.background,
        dark: { backgroundColor: palette.dark.background },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "react-native-ble-plx",
      { neverForLocation: true, bluetoothAlwaysPermission: permissionTexts.NSBluetoothAlwaysUsageDescription },
    ],
  ],
};
