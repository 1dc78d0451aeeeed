import { useDeferredValue, useState } from "react";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { Card } from "../../components/Card";
import { EntranceView } from "../../components/EntranceView";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { SPRING } from "../../theme/tokens";

function Chevron({ isExpanded }) {
  const style = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(isExpanded ? "180deg" : "0deg", SPRING) }],
  }));

  return (
    <Animated.View style={style}>
      <Icon name="chevron-down" tone="secondary" />
    </Animated.View>
  );
}

/** A card whose header, a ListRow, shows and hides `children`. */
export function ExpandableCard({ isInitiallyExpanded = false, children, ...rowProps }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasContent = useDeferredValue(isExpanded);

  return (
    <Card className="gap-0 p-0">
      <ListRow
        aria-expanded={isExpanded}
        maxLineCount={3}
        trailing={<Chevron isExpanded={isExpanded} />}
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {hasContent && <EntranceView fromY={-8}>{children}</EntranceView>}
    </Card>
  );
}
