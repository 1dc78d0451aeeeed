import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { DialogProvider } from "../components/dialogs/DialogProvider";
import { FirstFrameScope } from "../components/layout/FirstFrameScope";
import { MessageHost } from "../screens/app/MessageHost";
import { useTheme } from "../theme/ThemeScope";
import { STACK_ROUTES, TAB_ROUTES } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

// Screens draw their own headers. None is presented as a native modal, which on iOS would cover the dialogs.
const SCREEN_OPTIONS = { headerShown: false };

// From iOS 26 a swipe to the right goes back from anywhere, which competes with signing, photos and the zoomed report.
const STACK_OPTIONS = { ...SCREEN_OPTIONS, fullScreenGestureEnabled: false };

function renderScreenLayout({ children }) {
  return <FirstFrameScope>{children}</FirstFrameScope>;
}

function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {Object.entries(TAB_ROUTES).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator({ navigationRef }) {
  const { scheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <DialogProvider Overlay={MessageHost}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(STACK_ROUTES).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} layout={renderScreenLayout} />
          ))}
        </Stack.Navigator>
      </DialogProvider>
    </NavigationContainer>
  );
}
