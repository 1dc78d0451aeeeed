import { LetterheadScreen } from "./LetterheadScreen";
import { SettingsScreen } from "./SettingsScreen";

export const settingsRoutes = { Settings: SettingsScreen, Letterhead: LetterheadScreen };
