import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/forms/FormTextField";
import { useLeaveGuard } from "../../../components/forms/useLeaveGuard";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { ScreenScrollView } from "../../../components/layout/ScreenScrollView";
import { StackScreen } from "../../../components/layout/StackScreen";
import { createQuickJob } from "../../../database/jobCreation";
import { listRecentProcedures } from "../../../database/quickJobHistory";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getTemplate } from "../../../procedures/templates";
import { useDatabaseMutation } from "../../../state/useAction";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";
import { ProcedureFields } from "../../procedures/ProcedureFields";
import { createQuickJobSchema, getQuickJobFormValues } from "./quickJobForm";
import { ReuseParametersHint } from "./ReuseParametersHint";

function QuickMeasurementForm({ recentProcedures }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: getQuickJobFormValues(recentProcedures[0], localizer),
    resolver: zodResolver(createQuickJobSchema(localizer)),
  });
  const { isDirty } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  const createMutation = useDatabaseMutation(createQuickJob, {
    onSuccess(routeParams) {
      allowLeaving();
      navigation.replace("Runner", routeParams);
    },
  });
  const startMeasurement = form.handleSubmit(({ location, procedure }) =>
    createMutation.run({
      ...procedure,
      location,
      name: localizer.localizeText(getTemplate(procedure.templateId).title),
    }),
  );

  return (
    <StackScreen
      title={t("jobs:quick.title")}
      subtitle={t("jobs:quick.subtitle")}
      footer={
        <Button
          icon="play"
          label={t("jobs:quick.start")}
          isBusy={createMutation.isRunning}
          onPress={startMeasurement}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <FormTextField
            control={form.control}
            name="location"
            label={t("jobs:quick.location")}
            placeholder={t("jobs:quick.locationPlaceholder")}
            enterKeyHint="done"
          />
        </Card>
        <ReuseParametersHint form={form} recentProcedures={recentProcedures} />
        <Card>
          <ProcedureFields control={form.control} name="procedure" />
        </Card>
      </ScreenScrollView>
    </StackScreen>
  );
}

export function QuickMeasurementScreen() {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(listRecentProcedures);

  return (
    <QueryScreen query={query} title={t("jobs:quick.title")}>
      {(recentProcedures) => <QuickMeasurementForm recentProcedures={recentProcedures} />}
    </QueryScreen>
  );
}
