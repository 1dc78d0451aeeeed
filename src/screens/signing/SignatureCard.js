import { useController } from "react-hook-form";
import { Card } from "../../components/Card";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { FormTextField } from "../../components/forms/FormTextField";
import { SectionHeader } from "../../components/SectionHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { SignatureCanvas } from "./SignatureCanvas";

export function SignatureCard({ control, role, isDisabled, className }) {
  const { t } = useLocalizer();
  const nameFieldName = `${role}.signerName`;
  const {
    field: { value: strokes, onChange: setStrokes },
    fieldState: { error },
  } = useController({ control, name: `${role}.strokes`, rules: { deps: [nameFieldName] } });
  const roleName = t(`report:role.${role}`);
  const clearAction = {
    label: t("common:actions.clear"),
    "aria-label": t("signing:clearLabel", { role: roleName }),
    disabled: isDisabled,
    onPress: () => setStrokes([]),
  };

  return (
    <Card className={className}>
      <SectionHeader className="mt-0" title={roleName} action={clearAction} />
      <FieldFrame error={error?.message}>
        <SignatureCanvas
          role={role}
          strokes={strokes}
          hasError={Boolean(error)}
          isDisabled={isDisabled}
          onAddStroke={(stroke) => setStrokes([...strokes, stroke])}
        />
      </FieldFrame>
      <FormTextField
        control={control}
        name={nameFieldName}
        label={t("signing:nameLabel", { role: roleName })}
        isLabelHidden
        placeholder={t("signing:namePlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isDisabled}
      />
    </Card>
  );
}
