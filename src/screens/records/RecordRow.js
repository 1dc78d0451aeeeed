import { IconTile } from "../../components/IconTile";
import { CardSegment } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";

/** The row at `index` of a virtualised list of `rowCount` records. */
export function RecordRow({ recordType, record, index, rowCount, ...rowProps }) {
  const { icon, tone, subtitle } = recordType.describeRecord(record, useLocalizer());

  return (
    <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={record.name} subtitle={subtitle} {...rowProps} />
    </CardSegment>
  );
}
