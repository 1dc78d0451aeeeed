import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormTextField } from "../../components/forms/FormTextField";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard";
import { HintStrip } from "../../components/HintStrip";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { getSettings } from "../../database/settings";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { saveLetterhead } from "../../state/letterhead";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { createOptionalEmailSchema, createOptionalTextSchema } from "../../utils/formSchemas";
import { LogoField } from "./LogoField";

function createLetterheadSchema(localizer) {
  // Settings store a blank field as "".
  const replaceNull = (text) => text ?? "";
  const textSchema = createOptionalTextSchema(localizer).transform(replaceNull);

  return z.object({
    companyName: textSchema,
    companyAddress: textSchema,
    companyPhone: textSchema,
    companyEmail: createOptionalEmailSchema(localizer).transform(replaceNull),
    logoPath: z.string().nullable(),
  });
}

function LetterheadForm({ settings }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const appContext = useAppContext();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: settings,
    resolver: zodResolver(createLetterheadSchema(localizer)),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const saveAction = useAction(async (values) => {
    await saveLetterhead(appContext, values);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <StackScreen
      title={t("settings:letterhead.title")}
      subtitle={t("settings:letterhead.subtitle")}
      footer={
        <Button label={t("common:actions.save")} isBusy={saveAction.isRunning} onPress={handleSubmit(saveAction.run)} />
      }
    >
      <ScreenScrollView>
        <Card>
          <FormTextField
            control={control}
            name="companyName"
            label={t("settings:letterhead.companyName")}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="companyAddress"
            label={t("settings:letterhead.address")}
            autoCapitalize="words"
          />
          <FormTextField control={control} name="companyPhone" label={t("settings:letterhead.phone")} inputMode="tel" />
          <FormTextField
            control={control}
            name="companyEmail"
            label={t("settings:letterhead.email")}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
        <Card>
          <LogoField control={control} />
        </Card>
        <HintStrip text={t("settings:letterhead.hint")} />
      </ScreenScrollView>
    </StackScreen>
  );
}

export function LetterheadScreen() {
  const { t } = useLocalizer();
  const settingsQuery = useDatabaseQuery(getSettings);

  return (
    <QueryScreen query={settingsQuery} title={t("settings:letterhead.title")}>
      {(settings) => <LetterheadForm settings={settings} />}
    </QueryScreen>
  );
}
