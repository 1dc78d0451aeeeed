import { useTranslation } from "react-i18next";
import { MAX_NAME_LENGTH } from "../../utils/formSchemas";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

export function SearchField({ label, value, onChangeText, className }) {
  const { t } = useTranslation();

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className={className}
      boxClassName="bg-surface pr-0"
      leading={<Icon name="search" tone="secondary" />}
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t("actions.clear")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
