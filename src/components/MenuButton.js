import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";

export function MenuButton(buttonProps) {
  const { t } = useTranslation();

  return <IconButton icon="ellipsis-horizontal" label={t("actions.more")} {...buttonProps} />;
}
