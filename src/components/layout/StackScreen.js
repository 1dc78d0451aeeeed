import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../IconButton";
import { ScreenFrame } from "./ScreenFrame";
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
