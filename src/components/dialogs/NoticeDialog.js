import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { Dialog } from "./Dialog";

export function NoticeDialog({ onClose, ...dialogProps }) {
  const { t } = useTranslation();
  return <Dialog footer={<Button label={t("actions.ok")} onPress={onClose} />} onDismiss={onClose} {...dialogProps} />;
}
