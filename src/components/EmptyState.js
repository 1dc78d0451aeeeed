import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Illustration } from "./illustrations/Illustration";
import { useIsShortWindow } from "./layout/useIsShortWindow";

/** An empty, error or denied state. `action` holds the props of the Button for the next step. */
export function EmptyState({ illustration, title, message, action, className }) {
  // In a short window the illustration would push the action out of view.
  const hasIllustration = !useIsShortWindow();

  return (
    <View className={mergeClasses("items-center gap-2 px-4 py-6", className)}>
      {hasIllustration && <Illustration name={illustration} />}
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="w-full max-w-sm text-center">
        {message}
      </AppText>
      {action && <Button className="mt-3 w-full max-w-xs" {...action} />}
    </View>
  );
}

export function NoMatchState({ query, onClear }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="search"
      title={t("noMatch.title")}
      message={t("noMatch.message", { query: query.trim() })}
      action={{ label: t("actions.clearSearch"), variant: "tinted", onPress: onClear }}
    />
  );
}
