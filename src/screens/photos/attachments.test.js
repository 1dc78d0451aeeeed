import { act, fireEvent, screen } from "@testing-library/react-native";
import { measureJobPoint } from "../../../dev/sampleData/measureJobPoint";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  changeAppState,
  enterText,
  openScreen,
  pressButton,
  pressButtonTwice,
  renderApp,
} from "../../../test/support/renderApp";
import { simulateWriteFailure } from "../../../test/support/simulateWriteFailure";
import { createQuickJob } from "../../database/jobCreation";
import { savePhoto } from "../../recording/savePhoto";

const BOTH_DENIED = { cameraPermission: "denied", libraryPermission: "denied" };

async function openPoint({ photoCount = 0, ...conditions } = {}) {
  const environment = await createTestEnvironment();
  const { database, simulatedDevice } = environment;
  const routeParams = await database.write((connection) =>
    createQuickJob(connection, { templateId: "hot-tap", name: "Hot tap" }),
  );
  await database.write((connection) => measureJobPoint(connection, routeParams.jobPointId, { values: 58 }));
  for (let index = 0; index < photoCount; index++) {
    await savePhoto(environment, routeParams.jobPointId, "file:///cache/earlier.jpg");
  }
  simulatedDevice.setState(conditions);
  await renderApp(environment);
  await openScreen("PointResult", routeParams);
  return environment;
}

describe("the camera", () => {
  async function openCamera(options) {
    const environment = await openPoint(options);
    await pressButton(/Add photo/);
    return environment;
  }

  test("adds each photo to the point", async () => {
    await openCamera();

    await pressButton("Take photo");
    await pressButton("Take photo");
    await pressButton("Done");

    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
  });

  test("takes one photo for a double tap", async () => {
    await openCamera();

    await pressButtonTwice("Take photo");

    expect(screen.getByText("1 of 10 photos")).toBeOnTheScreen();
  });

  test("closes only once a pending photo is stored", async () => {
    const { services } = await openCamera();
    let finishResizing;
    services.photoService.saveResizedImage.mockReturnValueOnce(new Promise((resolve) => (finishResizing = resolve)));
    await pressButton("Take photo");

    await pressButton("Done");
    expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
    await act(async () => finishResizing());

    expect(await screen.findByText("1 of 10")).toBeOnTheScreen();
  });

  test("is disabled after the tenth photo", async () => {
    await openCamera({ photoCount: 9 });

    await pressButton("Take photo");

    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  });

  test("limits a selection from the library to the remaining count", async () => {
    const { services } = await openCamera({ photoCount: 7 });

    await pressButton("Library");

    expect(services.photoService.pickImages).toHaveBeenCalledWith(3);
  });

  test("says that a photo could not be saved", async () => {
    simulateWriteFailure(await openCamera());

    await pressButton("Take photo");

    expect(screen.getByText(/The photo could not be saved/)).toBeOnTheScreen();
  });

  test("says that it could not start", async () => {
    await openCamera();

    fireEvent(screen.getByTestId("camera-view"), "error");

    expect(await screen.findByText("The camera did not start")).toBeOnTheScreen();
  });
});

describe("permissions", () => {
  test("a denied camera offers the library", async () => {
    await openPoint({ cameraPermission: "denied" });

    await pressButton(/Add photo/);
    await pressButton(/Choose from library/);

    expect(screen.getByText("1 of 10")).toBeOnTheScreen();
  });

  test("Add photo is disabled if both are denied", async () => {
    await openPoint(BOTH_DENIED);

    expect(screen.getByRole("button", { name: /Add photo/ })).toBeDisabled();
  });

  test("the explanation opens the system settings", async () => {
    const { services } = await openPoint(BOTH_DENIED);

    await pressButton(/neither the camera nor the photo library/);

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("a permission granted in the system settings applies on return", async () => {
    const { simulatedDevice } = await openPoint(BOTH_DENIED);

    await changeAppState("background");
    simulatedDevice.setState({ cameraPermission: "granted" });
    await changeAppState("active");

    expect(screen.getByRole("button", { name: /Add photo/ })).toBeEnabled();
  });
});

describe("the viewer", () => {
  async function deleteFirstPhoto(photoCount, answer) {
    await openPoint({ photoCount });
    await pressButton("Photo 1");
    await pressButton("Delete photo");
    await pressButton(answer);
  }

  test("opens at the photo that was tapped", async () => {
    await openPoint({ photoCount: 3 });

    await pressButton("Photo 2");

    expect(screen.getByText("Photo 2 of 3")).toBeOnTheScreen();
  });

  test.each([
    ["Delete", "Photo 1 of 2"],
    ["Cancel", "Photo 1 of 3"],
  ])("shows, after answering %s, the title %s", async (answer, expectedTitle) => {
    await deleteFirstPhoto(3, answer);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("closes after the last photo is deleted", async () => {
    await deleteFirstPhoto(1, "Delete");

    expect(screen.getByText("0 of 10")).toBeOnTheScreen();
  });
});

describe("the note", () => {
  async function typeNote(text) {
    const environment = await openPoint();
    await pressButton(/^Note/);
    await enterText("Note for the report", text);
    return environment;
  }

  test("is shown after saving", async () => {
    await typeNote("Aerator cleaned.");

    await pressButton("Save");

    expect(screen.getByText("Aerator cleaned.")).toBeOnTheScreen();
  });

  test("counts its characters", async () => {
    await typeNote("Aerator cleaned.");

    expect(screen.getByText("16 of 2,000 characters")).toBeOnTheScreen();
  });

  test("names the limit for 2,001 characters", async () => {
    await typeNote("a".repeat(2001));

    await pressButton("Save");

    expect(screen.getByText("Use at most 2,000 characters.")).toBeOnTheScreen();
  });

  test("stays in its editor if the write fails", async () => {
    simulateWriteFailure(await typeNote("Aerator cleaned."));

    await pressButton("Save");

    expect(screen.getByDisplayValue("Aerator cleaned.")).toBeOnTheScreen();
  });
});
