import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { OutcomeBadge } from "../../components/OutcomeBadge";
import { RadialGlow } from "../../components/RadialGlow";
import { Reading } from "../../components/Reading";
import { getOutcome } from "../../domain/outcomes";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeEvaluation, describeLimits, describeReference } from "../../procedures/describeEvaluation";
import { useTheme } from "../../theme/ThemeScope";
import { OUTCOME_STYLES } from "../../theme/tokens";

const GLOW_COLOR_NAMES = {
  pass: "passMark",
  fail: "failMark",
  warning: "warningMark",
  accent: "accent",
  secondary: "neutralMark",
};

function HeadlineValue({ evaluation }) {
  const { t, formatNumber } = useLocalizer();

  if (evaluation?.headline) {
    const { value, unit, decimalCount } = evaluation.headline;
    return <Reading valueText={formatNumber(value, decimalCount)} unit={unit} maxFontSize={54} />;
  }
  return <AppText variant="heading">{t(evaluation ? "pointResult:noValue" : "pointResult:notMeasured")}</AppText>;
}

/** The value, the status and the sentence that explains it. `evaluation` is absent for a point without a result. */
export function ResultHeadline({ jobPoint, evaluation }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { colors } = useTheme();
  const outcome = getOutcome(jobPoint);
  const sentences = [
    evaluation && describeEvaluation(evaluation, localizer).summary,
    jobPoint.status === "skipped" && t("pointResult:skipReason", { reason: jobPoint.skipReason }),
  ];
  const captions = [
    ...(evaluation ? [] : describeLimits(jobPoint, localizer)),
    describeReference(jobPoint.template, localizer),
  ];

  return (
    <Card className="gap-0.5 pt-3">
      <View className="absolute inset-0 overflow-hidden rounded-card">
        <RadialGlow
          color={colors[GLOW_COLOR_NAMES[OUTCOME_STYLES[outcome].tone]]}
          opacity={0.16}
          centerX={0}
          centerY={0}
          radius={115}
        />
      </View>
      <View className="flex-row flex-wrap-reverse items-center gap-x-2">
        <View className="min-h-10 grow basis-[136px] justify-center">
          <HeadlineValue evaluation={evaluation} />
        </View>
        <OutcomeBadge outcome={outcome} isProminent className="my-1" />
      </View>
      {sentences.filter(Boolean).map((sentence) => (
        <AppText key={sentence} variant="strong" className="text-[14.5px]">
          {sentence}
        </AppText>
      ))}
      {captions.filter(Boolean).map((caption) => (
        <AppText key={caption} variant="caption">
          {caption}
        </AppText>
      ))}
      {evaluation?.isPartial && (
        <Badge tone="warning" icon="pie-chart" label={t("pointResult:partialData")} className="mt-2 self-start" />
      )}
    </Card>
  );
}
