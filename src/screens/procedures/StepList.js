import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { StepNumber } from "../../components/StepNumber";
import { useLocalizer } from "../../locales/useLocalizer";
import { mergeClasses } from "../../utils/mergeClasses";

function StepRow({ step, stepNumber, isLast }) {
  const { localizeText, formatDuration } = useLocalizer();

  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <StepNumber number={stepNumber} />
        {!isLast && <View className="w-0.5 grow bg-accentTint" />}
      </View>
      <View className={mergeClasses("flex-1 gap-0.5 pt-1", !isLast && "pb-4")}>
        <AppText variant="strong">{localizeText(step.title)}</AppText>
        {step.text && <AppText variant="caption">{localizeText(step.text)}</AppText>}
        {step.durationSec !== null && (
          <Badge icon="timer" tone="accent" label={formatDuration(step.durationSec)} className="mt-1 self-start" />
        )}
      </View>
    </View>
  );
}

export function StepList({ steps }) {
  return (
    <View>
      {steps.map((step, index) => (
        <StepRow key={step.id} step={step} stepNumber={index + 1} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
