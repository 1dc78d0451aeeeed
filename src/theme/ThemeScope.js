import { vars } from "nativewind";
import { createContext, use } from "react";
import { View } from "react-native";
import { getRgbChannels } from "./colors";
import palette from "./palette.json";

function createTheme(scheme) {
  const variableEntries = Object.entries(palette[scheme]).map(([name, color]) => [
    `--color-${name}`,
    getRgbChannels(color).join(" "),
  ]);
  return {
    scheme,
    colors: { ...palette.fixed, ...palette[scheme] },
    variables: vars(Object.fromEntries(variableEntries)),
  };
}

const THEMES = { light: createTheme("light"), dark: createTheme("dark") };
const ThemeContext = createContext(THEMES.light);

/** Applies the colour scheme `scheme` ("light" or "dark") to the classes and `useTheme` calls of its subtree. */
export function ThemeScope({ scheme, className, children }) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className={className} style={THEMES[scheme].variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** Returns `{ scheme, colors }`, for SVG, icons and other props that take no class. */
export function useTheme() {
  return use(ThemeContext);
}
