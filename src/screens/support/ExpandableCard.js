import { useDeferredValue, useState } from "react";
import { Card } from "../../components/Card";
import { EntranceView } from "../../components/EntranceView";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";

/** A card whose header, a ListRow, shows and hides `children`. */
export function ExpandableCard({ isInitiallyExpanded = false, children, ...rowProps }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasContent = useDeferredValue(isExpanded);

  return (
    <Card className="gap-0 p-0">
      <ListRow
        aria-expanded={isExpanded}
        maxLineCount={3}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {hasContent && <EntranceView fromY={-8}>{children}</EntranceView>}
    </Card>
  );
}
