import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { redoJobPoint } from "../../database/attempts";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { useJobNavigation } from "../jobs/useJobNavigation";

export function ResultActions({ jobPoint, hasPendingPoint }) {
  const { id: jobPointId, jobId, status } = jobPoint;
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { database } = useAppContext();
  const { confirmAction } = useDialogs();
  const { continueAction } = useJobNavigation();

  // A result cannot be reinstated, and Redo is next to the button that is pressed after every point.
  function confirmRedo() {
    return confirmAction({
      icon: "refresh",
      title: t("pointResult:redo.title"),
      message: t("pointResult:redo.message"),
      confirmLabel: t("pointResult:redo.confirm"),
    });
  }

  function openRunner() {
    navigation.replace("Runner", { jobId, jobPointId });
  }

  const redoAction = useAction(async () => {
    if (status !== "done" || (await confirmRedo())) {
      await database.write((connection) => redoJobPoint(connection, jobPointId));
      openRunner();
    }
  });

  if (status === "pending") {
    return <Button icon="play" label={t("pointResult:actions.measure")} onPress={openRunner} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="tinted"
        icon="refresh"
        className="grow px-3"
        label={t(status === "skipped" ? "pointResult:actions.takeUp" : "pointResult:actions.redo")}
        onPress={redoAction.run}
      />
      <Button
        trailingIcon="arrow-forward"
        className="grow-[6] px-3"
        label={t(hasPendingPoint ? "pointResult:actions.nextPoint" : "pointResult:actions.signOff")}
        isBusy={continueAction.isRunning}
        onPress={() => continueAction.run(jobId, jobPointId)}
      />
    </View>
  );
}
