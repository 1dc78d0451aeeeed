import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { ArticleHint } from "./ArticleHint";

const ARTICLE_IDS = { failed: "known-problems", incompatible: "supported-instruments" };

export function ConnectionFailure() {
  const { t } = useLocalizer();
  const { id, name } = useSensorStore((state) => state.targetDevice);
  const reason = useSensorStore((state) => (state.failureReason === "incompatible" ? "incompatible" : "failed"));
  const connect = useSensorStore((state) => state.connect);

  return (
    <Card>
      <View role="alert" className="flex-row gap-3">
        <IconTile icon="alert-circle" tone="fail" />
        <View className="flex-1 gap-0.5">
          <AppText variant="row">{t("sensor:failure.title", { name })}</AppText>
          <AppText variant="caption">{t(`sensor:failure.${reason}.message`)}</AppText>
        </View>
      </View>
      <Button isCompact icon="refresh" label={t("common:actions.retry")} onPress={() => connect(id)} />
      <ArticleHint articleId={ARTICLE_IDS[reason]} text={t(`sensor:failure.${reason}.help`)} />
    </Card>
  );
}
