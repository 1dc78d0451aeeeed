import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ScreenFrame } from "../../components/layout/ScreenFrame";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { useLocalizer } from "../../locales/useLocalizer";
import { ParameterFields } from "../procedures/ParameterFields";
import { createParametersSchema, getParameterFormValues } from "../procedures/parameterForm";
import { PointActionMenu } from "./panel/PointActionMenu";
import { StepButton } from "./panel/StepButton";
import { PointIntroduction } from "./PointIntroduction";
import { useRunnerActions, useRunnerStore } from "./RunnerContext";
import { RunnerHeader } from "./RunnerHeader";

/** Asks for the parameters of the procedure before its first step. */
export function ParametersForm() {
  const localizer = useLocalizer();
  const { t, localizeText } = localizer;
  const template = useRunnerStore((state) => state.jobPoint.template);
  const latestParameters = useRunnerStore((state) => state.latestParameters);
  const { saveParameters, setHasParameterDraft } = useRunnerActions();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { parameters: getParameterFormValues(template, latestParameters, localizer) },
    resolver: zodResolver(z.object({ parameters: createParametersSchema(template, localizer) })),
  });
  const submitForm = handleSubmit(({ parameters }) => saveParameters(parameters));

  useEffect(() => setHasParameterDraft(formState.isDirty), [setHasParameterDraft, formState.isDirty]);

  const footer = (
    <View className="flex-row items-center gap-2.5">
      <PointActionMenu />
      <StepButton label={t("common:actions.next")} trailingIcon="arrow-forward" onPress={submitForm} />
    </View>
  );

  return (
    <ScreenFrame header={<RunnerHeader />} footer={footer}>
      <ScreenScrollView className="pt-2">
        <PointIntroduction />
        <View className="gap-1 px-1">
          <AppText role="heading" variant="heading">
            {t("runner:parameters.title")}
          </AppText>
          <AppText tone="secondary">
            {t("runner:parameters.message", { procedure: localizeText(template.title) })}
          </AppText>
        </View>
        <Card>
          <ParameterFields control={control} name="parameters" template={template} />
        </Card>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
