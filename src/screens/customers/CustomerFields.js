import { View } from "react-native";
import { FormTextField } from "../../components/forms/FormTextField";
import { useLocalizer } from "../../locales/useLocalizer";

export function CustomerFields({ form }) {
  const { t } = useLocalizer();

  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`customers:field.${name}`),
    autoCapitalize: "words",
    autoCorrect: false,
  });
  const getNextKeyProps = (nextName) => ({
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextName),
  });

  return (
    <>
      <FormTextField
        {...getFieldProps("name")}
        {...getNextKeyProps("company")}
        placeholder={t("customers:field.required")}
      />
      <FormTextField {...getFieldProps("company")} {...getNextKeyProps("street")} />
      <FormTextField {...getFieldProps("street")} {...getNextKeyProps("postcode")} />
      <View className="flex-row gap-3">
        <FormTextField
          {...getFieldProps("postcode")}
          {...getNextKeyProps("city")}
          autoCapitalize="characters"
          className="w-[36%]"
        />
        <FormTextField {...getFieldProps("city")} {...getNextKeyProps("country")} className="flex-1" />
      </View>
      <FormTextField {...getFieldProps("country")} enterKeyHint="done" />
    </>
  );
}
