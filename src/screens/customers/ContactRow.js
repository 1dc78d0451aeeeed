import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { getMailUrl, getPhoneUrl } from "../../domain/contactLinks";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

function LinkButton({ url, errorKey, ...buttonProps }) {
  const { systemSettings } = useAppContext().services;
  const openUrl = useAction(() => systemSettings.openUrl(url), { errorKey });

  return <IconButton tone="accent" className="bg-accentTint" onPress={openUrl.run} {...buttonProps} />;
}

export function ContactRow({ contact: { name, role, phone, email } }) {
  const { t } = useLocalizer();

  const linkButtons = (
    <View className="flex-row gap-2">
      {phone ? (
        <LinkButton
          icon="call"
          label={t("customers:contact.call", { name })}
          url={getPhoneUrl(phone)}
          errorKey="customers:contact.callFailed"
        />
      ) : null}
      {email ? (
        <LinkButton
          icon="mail"
          label={t("customers:contact.mail", { name })}
          url={getMailUrl(email)}
          errorKey="customers:contact.mailFailed"
        />
      ) : null}
    </View>
  );

  return (
    <ListRow title={name} subtitle={joinParts([role, phone, email], "\n")} maxLineCount={6} trailing={linkButtons} />
  );
}
