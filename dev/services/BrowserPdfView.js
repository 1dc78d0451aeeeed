import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

const OVERSAMPLING_FACTOR = 2;

let pdfJsPromise;

function loadPdfJs() {
  pdfJsPromise ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement("script"), { type: "module", src: "/preview/pdf.mjs" });
    script.onerror = reject;
    script.onload = () => {
      globalThis.pdfjsLib.GlobalWorkerOptions.workerSrc = "/preview/pdf.worker.mjs";
      resolve(globalThis.pdfjsLib);
    };
    document.head.append(script);
  });
  return pdfJsPromise;
}

async function renderPages(uri, container, signal) {
  const pdfJs = await loadPdfJs();
  const pdf = await pdfJs.getDocument(uri).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages && !signal.aborted; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const widthPx = container.clientWidth * Math.max(OVERSAMPLING_FACTOR, window.devicePixelRatio);
    const viewport = page.getViewport({ scale: widthPx / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement("canvas"), { width: viewport.width, height: viewport.height });
    canvas.style.cssText = "display: block; width: 100%; margin-bottom: 12px";
    await page.render({ canvasContext: canvas.getContext("2d"), viewport }).promise;
    if (!signal.aborted) {
      container.append(canvas);
    }
  }
  await pdf.destroy();
}

export function BrowserPdfView({ uri, style, onError }) {
  const containerRef = useRef(null);
  const handleError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const abortController = new AbortController();
    containerRef.current.replaceChildren();
    renderPages(uri, containerRef.current, abortController.signal).catch((error) => handleError(error));
    return () => abortController.abort();
  }, [uri]);

  return (
    <View style={style}>
      <div ref={containerRef} style={{ position: "absolute", inset: 0, overflowY: "auto" }} />
    </View>
  );
}
