import { useEffect, useEffectEvent, useRef, useState } from "react";

// The floating footer covers the last rows that the list counts as visible.
const COVERED_ROW_COUNT = 2;

/** Returns the props with which a list of overview `rows` scrolls to the tile of `areaId` whenever that id changes. */
export function useScrollToArea(rows, areaId) {
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToArea = useEffectEvent(() => {
    const index = rows.findIndex((row) => row.areas?.some((area) => area.id === areaId));
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    const isVisible = index >= startIndex && index <= endIndex - COVERED_ROW_COUNT;
    if (index !== -1 && !isVisible) {
      listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
    }
  });

  useEffect(() => {
    if (isLoaded) {
      scrollToArea();
    }
  }, [isLoaded, areaId]);

  return { ref: listRef, onLoad: () => setIsLoaded(true) };
}
