import { useWindowDimensions } from "react-native";
import PdfRendererView from "react-native-pdf-renderer";

export function PdfView({ uri, style, onError }) {
  const { width } = useWindowDimensions();

  // On iOS the minimum zoom is fixed when the document loads, so after a rotation the page would not fit the width.
  return (
    <PdfRendererView key={width} source={uri} style={style} distanceBetweenPages={12} maxZoom={5} onError={onError} />
  );
}
