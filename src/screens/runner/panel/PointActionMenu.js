import { use } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { IconButton } from "../../../components/IconButton";
import { PointActionsContext, useRunnerStore } from "../RunnerContext";

/** The point actions behind one button, for a panel that has no room for their row. */
export function PointActionMenu() {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const pointActions = use(PointActionsContext);
  const pointName = useRunnerStore((state) => state.jobPoint.name);

  async function openMenu() {
    const options = pointActions.map((action) => ({ value: action, icon: action.icon, title: action.name }));
    const chosenAction = await chooseOption({ title: pointName, options });
    chosenAction?.onPress();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("common:actions.more")}
      className="bg-primary/10"
      onPress={openMenu}
    />
  );
}
