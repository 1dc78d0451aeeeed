import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { OutcomeBadge } from "../../../components/OutcomeBadge";
import { splitLocationPath } from "../../../domain/jobAreas";
import { getOutcome } from "../../../domain/outcomes";
import { formatLocationPath, joinParts } from "../../../domain/text";
import { QUANTITY_STYLES } from "../../../theme/tokens";

export function JobPointRow({ jobPoint, onPress }) {
  const { roomPath } = splitLocationPath(jobPoint.locationPath);

  return (
    <ListRow
      className="min-h-14 py-2"
      leading={<IconTile size={36} {...QUANTITY_STYLES[jobPoint.quantity]} />}
      title={jobPoint.name}
      subtitle={joinParts([formatLocationPath(roomPath), jobPoint.skipReason])}
      badge={<OutcomeBadge outcome={getOutcome(jobPoint)} />}
      onPress={onPress}
    />
  );
}
