import { Children } from "react";
import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { Card } from "./Card";

/** One row's share of a card, for virtualised lists whose rows together look like a ListCard. */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <View
      className={mergeClasses(
        "bg-surface",
        isFirst ? "rounded-t-card" : "border-t border-border/60",
        isLast && "rounded-b-card",
      )}
    >
      {children}
    </View>
  );
}

/** A card of a few rows, with a divider between them. */
export function ListCard({ children }) {
  const rows = Children.toArray(children);

  return (
    <Card className="gap-0 p-0">
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </Card>
  );
}
