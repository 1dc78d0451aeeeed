import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { updateSettings } from "../../database/settings";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { applyLanguageSetting } from "../../state/startApp";
import { useDatabaseMutation } from "../../state/useAction";

const LANGUAGE_ICONS = { system: "phone-portrait", en: "language", de: "language" };

export function PreferencesCard({ settings, isDisabled }) {
  const { t } = useLocalizer();
  const { i18n } = useTranslation();
  const appContext = useAppContext();
  const { chooseOption, editText } = useDialogs();
  const updateMutation = useDatabaseMutation(updateSettings, {
    onSuccess: () => applyLanguageSetting(appContext, i18n),
  });

  function editTechnician() {
    editText({
      title: t("settings:technician.title"),
      message: t("settings:technician.message"),
      label: t("settings:technician.label"),
      initialText: settings.technicianName,
      isOptional: true,
      onSave: (name) => updateMutation.run({ technicianName: name ?? "" }),
    });
  }

  async function chooseLanguage() {
    const options = Object.entries(LANGUAGE_ICONS).map(([value, icon]) => ({
      value,
      icon,
      title: t(`settings:language.${value}`),
      isSelected: value === settings.language,
    }));
    const language = await chooseOption({
      title: t("settings:language.title"),
      message: t("settings:language.message"),
      options,
    });
    if (language) {
      await updateMutation.run({ language });
    }
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="person" />}
        title={t("settings:technician.title")}
        subtitle={settings.technicianName || t("settings:technician.none")}
        disabled={isDisabled}
        onPress={editTechnician}
      />
      <ListRow
        leading={<IconTile icon="language" />}
        title={t("settings:language.title")}
        subtitle={t(`settings:language.${settings.language}`)}
        disabled={isDisabled}
        onPress={chooseLanguage}
      />
    </ListCard>
  );
}
