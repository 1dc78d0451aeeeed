import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { HintStrip } from "../../components/HintStrip";
import { Icon } from "../../components/Icon";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeEvaluation } from "../../procedures/describeEvaluation";
import { OUTCOME_STYLES } from "../../theme/tokens";

function FindingRow({ status, text }) {
  const { t } = useLocalizer();
  const { icon, tone } = OUTCOME_STYLES[status];

  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} tone={tone} />
      <AppText className="flex-1 text-[14px] leading-[20px]">
        <AppText variant="label" tone={tone} className="text-[14px] leading-[20px]">
          {t(`common:outcome.${status}`)}
        </AppText>
        {" · "}
        {text}
      </AppText>
    </View>
  );
}

/** The advice, and every finding other than the one in the headline. */
export function ResultFindings({ evaluation }) {
  const { advice, details } = describeEvaluation(evaluation, useLocalizer());

  return (
    <>
      {advice.map((text) => (
        <HintStrip key={text} icon="construct" tone={evaluation.result === "fail" ? "fail" : "warning"} text={text} />
      ))}
      {details.length > 0 && (
        <Card className="gap-2.5">
          {details.map((detail, index) => (
            <FindingRow key={index} {...detail} />
          ))}
        </Card>
      )}
    </>
  );
}
