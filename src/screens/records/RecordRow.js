import { memo } from "react";
import { IconTile } from "../../components/IconTile";
import { CardSegment } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";

/** The row at `index` of a virtualised list of `rowCount` records. */
export const RecordRow = memo(function RecordRow({ recordType, record, index, rowCount, trailing, onSelect }) {
  const { icon, tone, subtitle } = recordType.describeRecord(record, useLocalizer());

  return (
    <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={record.name}
        subtitle={subtitle}
        trailing={trailing}
        onPress={() => onSelect(record)}
      />
    </CardSegment>
  );
});
