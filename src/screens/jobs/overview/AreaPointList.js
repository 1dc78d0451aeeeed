import { FlashList } from "@shopify/flash-list";
import { CardSegment, ListCard } from "../../../components/ListCard";
import { JobPointRow } from "./JobPointRow";

/** The points of a unit or room. A virtualised list needs a parent of fixed height, so only a long one is virtualised. */
export function AreaPointList({ jobPoints, isVirtualized, onOpenPoint }) {
  if (!isVirtualized) {
    return (
      <ListCard>
        {jobPoints.map((jobPoint) => (
          <JobPointRow key={jobPoint.id} jobPoint={jobPoint} onPress={() => onOpenPoint(jobPoint)} />
        ))}
      </ListCard>
    );
  }
  return (
    <FlashList
      data={jobPoints}
      keyExtractor={(jobPoint) => jobPoint.id}
      renderItem={({ item: jobPoint, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === jobPoints.length - 1}>
          <JobPointRow jobPoint={jobPoint} onPress={() => onOpenPoint(jobPoint)} />
        </CardSegment>
      )}
    />
  );
}
