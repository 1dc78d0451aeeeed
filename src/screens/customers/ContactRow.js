import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { getMailUrl, getPhoneUrl } from "../../domain/contactLinks";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

/** `kind` is "call" or "mail". */
function LinkButton({ kind, name, url }) {
  const { t } = useLocalizer();
  const { systemSettings } = useAppContext().services;
  const openAction = useAction(() => systemSettings.openUrl(url), { errorKey: `customers:contact.${kind}Failed` });

  return (
    <IconButton
      icon={kind}
      label={t(`customers:contact.${kind}`, { name })}
      tone="accent"
      className="bg-accentTint"
      onPress={openAction.run}
    />
  );
}

export function ContactRow({ contact: { name, role, phone, email } }) {
  const linkButtons = (
    <View className="flex-row gap-2">
      {phone ? <LinkButton kind="call" name={name} url={getPhoneUrl(phone)} /> : null}
      {email ? <LinkButton kind="mail" name={name} url={getMailUrl(email)} /> : null}
    </View>
  );

  return (
    <ListRow title={name} subtitle={joinParts([role, phone, email], "\n")} maxLineCount={6} trailing={linkButtons} />
  );
}
