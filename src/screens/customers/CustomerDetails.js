import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useBusyProps } from "../../state/useBusyProps";
import { RecordHeaderCard } from "../records/RecordHeaderCard";
import { ContactRow } from "./ContactRow";
import { getCustomerStyle } from "./customerRecordType";

function formatAddress({ company, street, postcode, city, country }) {
  return joinParts([company, street, joinParts([postcode, city], " "), country], "\n");
}

/** Everything above the list of the customer's buildings. */
export function CustomerDetails({ customer, finishedJobCount, onExport }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const exportProps = useBusyProps(onExport, { isDeferred: true });
  const openEditor = () => navigation.navigate("CustomerEditor", { customerId: customer.id });

  return (
    <View className="gap-3 pb-3">
      <RecordHeaderCard
        {...getCustomerStyle(customer)}
        name={customer.name}
        subtitle={formatAddress(customer)}
        onEdit={openEditor}
      />
      {finishedJobCount > 0 && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="archive" />}
            title={t("customers:export.title")}
            subtitle={t("customers:export.detail", { count: finishedJobCount })}
            {...exportProps}
          />
        </ListCard>
      )}
      <SectionHeader title={t("customers:contacts")} />
      <ListCard>
        {customer.contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
        {customer.contacts.length === 0 && (
          <ListRow
            leading={<IconTile icon="person-add" />}
            title={t("customers:contact.add")}
            subtitle={t("customers:contact.addDetail")}
            onPress={openEditor}
          />
        )}
      </ListCard>
      <SectionHeader title={t("common:tabs.Buildings")} />
    </View>
  );
}
