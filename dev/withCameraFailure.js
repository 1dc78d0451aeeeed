import { useEffect } from "react";
import { useStore } from "zustand";

/** Wraps `CameraView` so that it reports an error while `isCameraFailing` is set in `simulatedDevice`. */
export function withCameraFailure(CameraView, simulatedDevice) {
  return function SimulatedCameraView({ onError, ...cameraProps }) {
    const isFailing = useStore(simulatedDevice, (conditions) => conditions.isCameraFailing);

    useEffect(() => {
      if (isFailing) {
        onError();
      }
    }, [isFailing, onError]);

    return <CameraView onError={onError} {...cameraProps} />;
  };
}
