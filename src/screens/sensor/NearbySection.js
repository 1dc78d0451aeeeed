import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { groupItems } from "../../utils/collections";
import { ArticleHint } from "./ArticleHint";
import { NearbyDeviceRow } from "./NearbyDeviceRow";
import { ScanProgress } from "./ScanProgress";

function ScanNote({ noteId }) {
  const { t } = useLocalizer();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="bluetooth" />}
        title={t(`sensor:scan.${noteId}.title`)}
        subtitle={t(`sensor:scan.${noteId}.message`)}
        maxLineCount={4}
      />
    </ListCard>
  );
}

function ScanProblem({ problemId, illustration, action }) {
  const { t } = useLocalizer();

  return (
    <Card className="p-0">
      <EmptyState
        illustration={illustration}
        title={t(`sensor:scan.${problemId}.title`)}
        message={t(`sensor:scan.${problemId}.message`)}
        action={action}
      />
    </Card>
  );
}

function ScanResults() {
  const { t } = useLocalizer();
  const scanStatus = useSensorStore((state) => state.scanStatus);
  const nearbyDevices = useSensorStore((state) => state.nearbyDevices);
  const currentDeviceId = useSensorStore((state) => state.device?.id);
  const startScan = useSensorStore((state) => state.startScan);
  const devices = nearbyDevices.filter((device) => device.id !== currentDeviceId);
  const devicesByName = groupItems(nearbyDevices, (device) => device.name);
  const searchAction = {
    label: t(scanStatus === "idle" ? "sensor:actions.search" : "sensor:actions.searchAgain"),
    onPress: startScan,
  };

  if (scanStatus === "failed") {
    return <ScanProblem problemId="failed" illustration="error" action={searchAction} />;
  }
  if (scanStatus === "finished" && devices.length === 0 && !currentDeviceId) {
    return <ScanProblem problemId="empty" illustration="sensor" action={searchAction} />;
  }
  return (
    <>
      {scanStatus === "scanning" ? (
        <ScanProgress />
      ) : (
        <SectionHeader title={t("sensor:scan.title")} action={searchAction} />
      )}
      {devices.length === 0 ? (
        <ScanNote noteId={scanStatus} />
      ) : (
        <ListCard>
          {devices.map((device) => (
            <NearbyDeviceRow
              key={device.id}
              device={device}
              isNameAmbiguous={devicesByName.get(device.name).length > 1}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function NearbySection() {
  const { t } = useLocalizer();

  return (
    <>
      <ScanResults />
      <ArticleHint articleId="pairing" text={t("sensor:scan.help")} />
    </>
  );
}
