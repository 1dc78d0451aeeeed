import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { ArticleHint } from "./ArticleHint";

/** `openSettings` names the function of the `systemSettings` service that leads to the remedy. */
const PROBLEMS = {
  off: { illustration: "sensor", articleId: "pairing", openSettings: "openBluetoothSettings" },
  unauthorized: { illustration: "sensor", articleId: "permissions", openSettings: "openAppSettings" },
  locationOff: { illustration: "sensor", articleId: "permissions", openSettings: "openLocationSettings" },
  unsupported: { illustration: "error", articleId: "supported-instruments" },
};

export function BluetoothProblem({ bluetoothState }) {
  const { t } = useTranslation("sensor", { keyPrefix: `bluetooth.${bluetoothState}` });
  const { systemSettings } = useAppContext().services;
  const { illustration, articleId, openSettings } = PROBLEMS[bluetoothState];
  const settingsAction = useAction(() => systemSettings[openSettings](), { errorKey: "common:errors.actionFailed" });

  return (
    <>
      <Card className="p-0">
        <EmptyState
          illustration={illustration}
          title={t("title")}
          message={t("message")}
          action={openSettings && { label: t("action"), onPress: settingsAction.run }}
        />
      </Card>
      <ArticleHint articleId={articleId} text={t("help")} />
    </>
  );
}
