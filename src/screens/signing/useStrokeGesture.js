import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { convertTouchToPoint, createStroke, SIGNATURE_SIZE } from "../../domain/signatureStrokes";

// The points are kept outside React state, because several touch events can arrive between two renders.
function createStrokeBuilder() {
  let points = [];

  return {
    addPoint(point) {
      points.push(point);
      return createStroke(points);
    },
    finishStroke() {
      const stroke = points.length > 0 ? createStroke(points) : null;
      points = [];
      return stroke;
    },
  };
}

/** Returns the `gesture` of a signature canvas, the `activeStroke` under the finger, and the canvas's `handleLayout`. */
export function useStrokeGesture({ role, isDisabled, onAddStroke }) {
  const [strokeBuilder] = useState(createStrokeBuilder);
  const [activeStroke, setActiveStroke] = useState(null);
  const [canvasWidth, setCanvasWidth] = useState(SIGNATURE_SIZE.width);

  function addTouch(touch) {
    setActiveStroke(strokeBuilder.addPoint(convertTouchToPoint(touch, canvasWidth)));
  }

  function finishStroke() {
    const stroke = strokeBuilder.finishStroke();
    setActiveStroke(null);
    if (stroke) {
      onAddStroke(stroke);
    }
  }

  // With no minimum distance the pan activates before the scroll view and the swipe-back gesture, which then fail.
  const gesture = Gesture.Pan()
    .withTestId(`signature-${role}`)
    .runOnJS(true)
    .enabled(!isDisabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addTouch)
    .onUpdate(addTouch)
    .onFinalize(finishStroke);

  return { gesture, activeStroke, handleLayout: (event) => setCanvasWidth(event.nativeEvent.layout.width) };
}
