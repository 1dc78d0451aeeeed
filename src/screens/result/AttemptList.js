import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/ListCard";
import { OutcomeBadge } from "../../components/OutcomeBadge";
import { SectionHeader } from "../../components/SectionHeader";
import { getOutcome } from "../../domain/outcomes";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeEvaluation } from "../../procedures/describeEvaluation";

function AttemptRow({ attempt: { attemptNumber, finishedAt, evaluation } }) {
  const localizer = useLocalizer();

  return (
    <View accessible className="gap-1.5 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="row">{localizer.t("pointResult:attempts.number", { attemptNumber })}</AppText>
          <AppText variant="caption">{localizer.formatDate(finishedAt, "dateTime")}</AppText>
        </View>
        <OutcomeBadge outcome={getOutcome({ status: "done", ...evaluation })} />
      </View>
      <AppText className="text-[14px] leading-[20px]">{describeEvaluation(evaluation, localizer).summary}</AppText>
    </View>
  );
}

export function AttemptList({ attempts }) {
  const { t } = useLocalizer();

  return (
    <>
      <SectionHeader title={t("pointResult:attempts.title")} />
      <ListCard>
        {attempts.map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </ListCard>
    </>
  );
}
