import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { HintStrip } from "../../components/HintStrip";
import { IconButton } from "../../components/IconButton";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { ScreenList } from "../../components/layout/ScreenList";
import { StackScreen } from "../../components/layout/StackScreen";
import { listBuildings } from "../../database/buildings";
import { countCustomerJobs, getCustomer } from "../../database/customers";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { ExportPanel } from "../archive/ExportPanel";
import { useCustomerExport } from "../archive/useCustomerExport";
import { CUSTOMER_BUILDING_RECORD_TYPE } from "../buildings/buildingRecordType";
import { RecordRow } from "../records/RecordRow";
import { CustomerDetails } from "./CustomerDetails";
import { useCustomerDeletion } from "./useCustomerDeletion";

async function getCustomerOverview(connection, customerId) {
  return {
    customer: await getCustomer(connection, customerId),
    buildings: await listBuildings(connection, { customerId }),
    ...(await countCustomerJobs(connection, customerId)),
  };
}

function CustomerOverview({ customer, buildings, jobCount, finishedJobCount }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const requestDeletion = useCustomerDeletion(customer, jobCount);
  const { exportJobs, isPanelVisible } = useCustomerExport(customer.id);

  const createButton = (
    <Button
      icon="add"
      label={t("buildings:list.create")}
      onPress={() => navigation.navigate("BuildingEditor", { customerId: customer.id })}
    />
  );
  const renderBuilding = ({ item, index }) => (
    <RecordRow
      recordType={CUSTOMER_BUILDING_RECORD_TYPE}
      record={item}
      index={index}
      rowCount={buildings.length}
      onSelect={() => navigation.navigate("Building", { buildingId: item.id })}
    />
  );

  return (
    <StackScreen
      title={t("customers:title")}
      headerAction={<IconButton icon="trash-outline" label={t("customers:delete.action")} onPress={requestDeletion} />}
      footer={isPanelVisible ? <ExportPanel /> : createButton}
    >
      <ScreenList
        data={buildings}
        keyExtractor={(building) => building.id}
        renderItem={renderBuilding}
        ListHeaderComponent={
          <CustomerDetails customer={customer} finishedJobCount={finishedJobCount} onExport={exportJobs} />
        }
        ListEmptyComponent={
          <HintStrip icon="business" text={t("buildings:list.emptyTitle")} detail={t("buildings:list.emptyMessage")} />
        }
      />
    </StackScreen>
  );
}

export function CustomerScreen({ route }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getCustomerOverview, [route.params.customerId]);

  return (
    <QueryScreen query={query} title={t("customers:title")}>
      {(overview) => <CustomerOverview {...overview} />}
    </QueryScreen>
  );
}
