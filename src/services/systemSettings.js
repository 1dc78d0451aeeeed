import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import { Linking, Platform } from "react-native";

// iOS has no public URL for a system settings page, so it opens the app's own page.
function openSettingsPage(androidIntentAction) {
  return Platform.OS === "android" ? Linking.sendIntent(androidIntentAction) : Linking.openSettings();
}

/** @type {import("./types").SystemSettings} */
export const systemSettings = {
  appVersion: Constants.expoConfig.version,
  getLocale() {
    const [{ languageTag, decimalSeparator }] = getLocales();
    const [{ timeZone }] = getCalendars();
    return { languageTag, decimalSeparator, timeZone };
  },
  openAppSettings: () => Linking.openSettings(),
  openBluetoothSettings: () => openSettingsPage("android.settings.BLUETOOTH_SETTINGS"),
  openLocationSettings: () => openSettingsPage("android.settings.LOCATION_SOURCE_SETTINGS"),
  openUrl: (url) => Linking.openURL(url),
};
