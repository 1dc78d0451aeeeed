import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

export function FakePdfView({ uri, onError }) {
  return <View testID="pdf-view" uri={uri} onError={onError} />;
}

export function FakeCameraView({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => "file:///cache/picture.jpg" }));
  useEffect(() => void onReady(), [onReady]);

  return <View testID="camera-view" />;
}
