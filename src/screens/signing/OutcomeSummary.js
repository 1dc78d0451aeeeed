import { View } from "react-native";
import { Card } from "../../components/Card";
import { OutcomeBadge } from "../../components/OutcomeBadge";
import { TextButton } from "../../components/TextButton";
import { OUTCOMES } from "../../domain/outcomes";

/** The job's outcome counts beside a TextButton with the props `action`. */
export function OutcomeSummary({ outcomeCounts, action }) {
  return (
    <Card className="flex-row items-center py-1">
      <View className="flex-1 flex-row flex-wrap gap-1.5 py-2">
        {OUTCOMES.filter((outcome) => outcomeCounts[outcome] > 0).map((outcome) => (
          <OutcomeBadge key={outcome} outcome={outcome} count={outcomeCounts[outcome]} className="px-2" />
        ))}
      </View>
      <TextButton {...action} />
    </Card>
  );
}
