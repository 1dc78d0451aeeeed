import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../IconButton";
import { hasQueryData, QueryView } from "../QueryView";
import { COLUMN_CLASSES, ScreenFrame } from "./ScreenFrame";
import { ScreenHeader } from "./ScreenHeader";

/** A screen with a back button. `headerAction` is an element on the right, and `footer` fills the floating panel. */
export function StackScreen({ title, subtitle, headerAction, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = <IconButton icon="chevron-back" label={t("actions.back")} onPress={() => navigation.goBack()} />;

  return (
    <ScreenFrame
      header={<ScreenHeader leading={backButton} title={title} subtitle={subtitle} trailing={headerAction} />}
      footer={footer}
    >
      {children}
    </ScreenFrame>
  );
}

/** Renders the whole screen `children(data)` once `query` has loaded, and until then a StackScreen with `title`. */
export function QueryScreen({ query, title, children }) {
  if (hasQueryData(query)) {
    return children(query.data);
  }
  return (
    <StackScreen title={title}>
      <QueryView query={query} className={COLUMN_CLASSES} />
    </StackScreen>
  );
}
