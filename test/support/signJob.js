import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import SIGNATURE_POINTS from "../../dev/sampleData/signaturePoints.json";
import { enterText, pressButton, waitUntilSettled } from "./renderApp";

export async function drawSignature(role, points = SIGNATURE_POINTS) {
  const touches = points.map(([x, y]) => ({ x, y }));
  await screen.findByLabelText("Printed name: Customer");
  await act(async () => fireGestureHandler(getByGestureTestId(`signature-${role}`), touches));
  await waitUntilSettled();
}

export async function signAsCustomer(signerName = "Petra Lange") {
  await drawSignature("customer");
  await enterText("Printed name: Customer", signerName);
}

/** Signs on the open signing screen, finishes the job and waits for the report preview. */
export async function signAndFinish() {
  await signAsCustomer();
  await pressButton("Finish job");
  await screen.findByTestId("pdf-view");
}
