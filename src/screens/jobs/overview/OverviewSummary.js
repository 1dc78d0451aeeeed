import { View } from "react-native";
import { Card } from "../../../components/Card";
import { FigureRow } from "../../../components/FigureRow";
import { OutcomeBadge } from "../../../components/OutcomeBadge";
import { OutcomeBar } from "../../../components/OutcomeBar";
import { OUTCOMES } from "../../../domain/outcomes";
import { useLocalizer } from "../../../locales/useLocalizer";
import { OUTCOME_STYLES } from "../../../theme/tokens";

const MAIN_OUTCOMES = ["pass", "fail", "skipped", "pending"];

export function OverviewSummary({ outcomeCounts }) {
  const { t } = useLocalizer();
  const otherOutcomes = OUTCOMES.filter((outcome) => !MAIN_OUTCOMES.includes(outcome) && outcomeCounts[outcome] > 0);
  const figures = MAIN_OUTCOMES.map((outcome) => ({
    label: t(`jobs:overview.figures.${outcome}`),
    value: outcomeCounts[outcome],
    tone: outcome !== "pending" && outcomeCounts[outcome] > 0 ? OUTCOME_STYLES[outcome].tone : "primary",
  }));

  return (
    <Card className="px-0">
      <View className="px-4">
        <OutcomeBar outcomeCounts={outcomeCounts} />
      </View>
      <FigureRow figures={figures} isValueFirst />
      {otherOutcomes.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-2 px-4">
          {otherOutcomes.map((outcome) => (
            <OutcomeBadge key={outcome} outcome={outcome} count={outcomeCounts[outcome]} />
          ))}
        </View>
      )}
    </Card>
  );
}
