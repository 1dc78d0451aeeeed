import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { BottomDock } from "../components/layout/BottomDock";
import { FloatingPanel } from "../components/layout/FloatingPanel";
import { TAB_BAR_HEIGHT_PT } from "../components/layout/TabScreen";
import { Touchable } from "../components/Touchable";
import { useOptimisticValue } from "../components/useOptimisticValue";
import { mergeClasses } from "../utils/mergeClasses";

const TAB_ICONS = {
  Home: "home",
  Customers: "people",
  Buildings: "business",
  Archive: "archive",
  Support: "help-buoy",
};

function Tab({ routeName, isSelected, onSelect }) {
  const { t } = useTranslation();
  const tone = isSelected ? "accent" : "secondary";

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      className={mergeClasses("flex-1 items-center justify-center gap-0.5 rounded-3xl", isSelected && "bg-accentTint")}
      onPress={() => onSelect(routeName)}
    >
      <Icon name={isSelected ? TAB_ICONS[routeName] : `${TAB_ICONS[routeName]}-outline`} size={23} tone={tone} />
      <AppText
        variant="small"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        className="text-[11px] leading-[14px]"
      >
        {t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const focusedRoute = state.routes[state.index];
  const [selectedName, selectTab] = useOptimisticValue(focusedRoute.name, (routeName) => {
    // Navigating would close a screen that a later tap has opened in the meantime.
    if (navigation.isFocused()) {
      navigation.navigate(routeName);
    }
  });
  if (descriptors[focusedRoute.key].options.isTabBarHidden) {
    return null;
  }

  return (
    <View className="absolute inset-x-0 bottom-0">
      <BottomDock>
        <View style={{ height: TAB_BAR_HEIGHT_PT }}>
          <FloatingPanel role="tablist" className="flex-1 flex-row gap-0 p-1.5">
            {state.routes.map((route) => (
              <Tab
                key={route.key}
                routeName={route.name}
                isSelected={route.name === selectedName}
                onSelect={selectTab}
              />
            ))}
          </FloatingPanel>
        </View>
      </BottomDock>
    </View>
  );
}
