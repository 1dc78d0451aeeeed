import PdfRendererView from "react-native-pdf-renderer";

export function PdfView({ uri, style, onError }) {
  return <PdfRendererView source={uri} style={style} distanceBetweenPages={12} maxZoom={5} onError={onError} />;
}
