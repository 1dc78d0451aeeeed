import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { ArticleHint } from "./ArticleHint";

/** `settingsFunctionName` is the function of the `systemSettings` service that opens the relevant settings page. */
const PROBLEMS = {
  off: { illustration: "sensor", articleId: "pairing", settingsFunctionName: "openBluetoothSettings" },
  unauthorized: { illustration: "sensor", articleId: "permissions", settingsFunctionName: "openAppSettings" },
  locationOff: { illustration: "sensor", articleId: "permissions", settingsFunctionName: "openLocationSettings" },
  unsupported: { illustration: "error", articleId: "supported-instruments" },
};

export function BluetoothProblem({ bluetoothState }) {
  const { t } = useLocalizer();
  const { systemSettings } = useAppContext().services;
  const { illustration, articleId, settingsFunctionName } = PROBLEMS[bluetoothState];
  const settingsAction = useAction(() => systemSettings[settingsFunctionName](), {
    errorKey: "common:errors.actionFailed",
  });

  return (
    <>
      <Card className="p-0">
        <EmptyState
          illustration={illustration}
          title={t(`sensor:bluetooth.${bluetoothState}.title`)}
          message={t(`sensor:bluetooth.${bluetoothState}.message`)}
          action={
            settingsFunctionName && {
              label: t(`sensor:bluetooth.${bluetoothState}.action`),
              onPress: settingsAction.run,
            }
          }
        />
      </Card>
      <ArticleHint articleId={articleId} text={t(`sensor:bluetooth.${bluetoothState}.help`)} />
    </>
  );
}
