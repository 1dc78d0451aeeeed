import { useFieldArray } from "react-hook-form";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { FormTextField } from "../../components/forms/FormTextField";
import { SectionHeader } from "../../components/SectionHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { getContactFormValues } from "./customerForm";

function ContactCard({ control, index, onRemove }) {
  const { t } = useLocalizer();
  const getFieldProps = (fieldName) => ({
    control,
    name: `contacts.${index}.${fieldName}`,
    label: t(`customers:contact.${fieldName}`),
    autoCorrect: false,
  });

  return (
    <Card>
      <SectionHeader
        title={t("customers:contact.title", { number: index + 1 })}
        action={{ label: t("common:actions.remove"), tone: "fail", onPress: onRemove }}
      />
      <FormTextField {...getFieldProps("name")} autoCapitalize="words" placeholder={t("customers:field.required")} />
      <FormTextField {...getFieldProps("role")} placeholder={t("customers:contact.rolePlaceholder")} />
      <FormTextField {...getFieldProps("phone")} inputMode="tel" />
      <FormTextField {...getFieldProps("email")} inputMode="email" autoCapitalize="none" />
    </Card>
  );
}

export function ContactListFields({ form }) {
  const { t } = useLocalizer();
  const { confirmAction } = useDialogs();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "contacts" });

  const confirmRemoval = () =>
    confirmAction({
      icon: "person-remove",
      tone: "fail",
      title: t("customers:contact.removeTitle"),
      confirmLabel: t("common:actions.remove"),
    });

  async function removeContact(index) {
    const isBlank = Object.values(form.getValues(`contacts.${index}`)).every((text) => text.trim() === "");
    if (isBlank || (await confirmRemoval())) {
      remove(index);
    }
  }

  return (
    <>
      {fields.map((field, index) => (
        <ContactCard key={field.id} control={form.control} index={index} onRemove={() => removeContact(index)} />
      ))}
      <Button
        variant="tinted"
        icon="person-add"
        label={t("customers:contact.add")}
        onPress={() => append(getContactFormValues({}))}
      />
    </>
  );
}
