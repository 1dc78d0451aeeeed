import { useEffect, useRef } from "react";
import { PixelRatio, View } from "react-native";
import { useStore } from "zustand";
import { useAppContext } from "../../state/AppContext";
import { ThemeScope } from "../../theme/ThemeScope";
import { FixedRecordingChart } from "./RecordingChart";

const CHART_WIDTH_PT = 340;
const CHART_HEIGHT_PT = 170;

// More than 300 dpi at half the width of an A4 page, on a screen of any density.
const IMAGE_WIDTH_PX = 1080;

function OffscreenChart({ request }) {
  const viewRef = useRef(null);
  const scale = IMAGE_WIDTH_PX / (CHART_WIDTH_PT * PixelRatio.get());

  useEffect(() => {
    // The native views of a commit are mounted during the next frame, so they exist in the one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => request.onRendered(viewRef));
    });
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  return (
    <View aria-hidden className="pointer-events-none absolute top-0" style={{ left: -2 * IMAGE_WIDTH_PX }}>
      <View
        ref={viewRef}
        collapsable={false}
        className="bg-white"
        style={{ width: CHART_WIDTH_PT * scale, height: CHART_HEIGHT_PT * scale }}
      >
        <ThemeScope scheme="light">
          <FixedRecordingChart width={CHART_WIDTH_PT} height={CHART_HEIGHT_PT} scale={scale} {...request.chartData} />
        </ThemeScope>
      </View>
    </View>
  );
}

/** Renders the chart that the capture store requests, because only a mounted view can be captured. */
export function ChartCaptureHost() {
  const request = useStore(useAppContext().stores.chartCaptureStore, (state) => state.request);
  return request && <OffscreenChart key={request.outputPath} request={request} />;
}
