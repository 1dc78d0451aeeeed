import { useTranslation } from "react-i18next";
import { Button } from "../Button";

export function CancelButton({ label, ...buttonProps }) {
  const { t } = useTranslation();
  return <Button variant="neutral" isCompact label={label ?? t("actions.cancel")} {...buttonProps} />;
}
