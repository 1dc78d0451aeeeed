import { useController } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { pickLogo } from "../../state/letterhead";
import { useAction } from "../../state/useAction";
import { LogoPreview } from "./LogoPreview";

export function LogoField({ control }) {
  const { t } = useLocalizer();
  const { services } = useAppContext();
  const { value: logoPath, onChange } = useController({ control, name: "logoPath" }).field;
  const pickAction = useAction(async () => onChange((await pickLogo(services)) ?? logoPath), {
    errorKey: "common:errors.actionFailed",
  });

  return (
    <FieldFrame label={t("settings:letterhead.logo")}>
      {logoPath !== null && <LogoPreview logoPath={logoPath} className="mb-1 h-28 p-3" />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="tinted"
          icon="image"
          isCompact
          className="grow"
          label={t("settings:letterhead.chooseLogo")}
          isBusy={pickAction.isRunning}
          onPress={pickAction.run}
        />
        {logoPath !== null && (
          <Button
            variant="neutral"
            isCompact
            className="grow"
            label={t("common:actions.remove")}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
