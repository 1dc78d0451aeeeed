import { use } from "react";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { MenuButton } from "../../../components/MenuButton";
import { PointActionsContext, useRunnerStore } from "../RunnerContext";

/** The point actions behind one button, for a panel that has no space for their row. */
export function PointActionMenu() {
  const { showMenu } = useDialogs();
  const pointActions = use(PointActionsContext);
  const pointName = useRunnerStore((state) => state.jobPoint.name);

  function openMenu() {
    const actions = pointActions.map(({ icon, name, onPress }) => ({ icon, title: name, onSelect: onPress }));
    return showMenu({ title: pointName, actions });
  }

  return <MenuButton className="bg-primary/10" onPress={openMenu} />;
}
