import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useContentBottomPadding } from "../../../components/layout/ScreenFrame";

// The floating footer covers the last rows that the list counts as visible.
const COVERED_ROW_COUNT = 2;

/** Returns the props with which a list of overview `rows` scrolls to the tile of `areaId` whenever that id changes. */
export function useScrollToArea(rows, areaId) {
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // The footer can be measured after the list has loaded, which moves the end of the list.
  const bottomPadding = useContentBottomPadding();

  const scrollToArea = useEffectEvent(() => {
    const index = rows.findIndex((row) => row.areas?.some((area) => area.id === areaId));
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    const isVisible = index >= startIndex && index <= endIndex - COVERED_ROW_COUNT;
    if (index === -1 || isVisible) {
      return;
    }
    // scrollToIndex does not scroll into the bottom padding, which lifts the last rows above the footer.
    if (index >= rows.length - COVERED_ROW_COUNT) {
      listRef.current.scrollToEnd({ animated: false });
    } else {
      listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
    }
  });

  useEffect(() => {
    if (isLoaded) {
      scrollToArea();
    }
  }, [isLoaded, areaId, bottomPadding]);

  return { ref: listRef, onLoad: () => setIsLoaded(true) };
}
