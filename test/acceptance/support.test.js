import { screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { enterText, pressButton, pressControl, renderApp } from "../support/renderApp";

describe("acceptance 12: searching the support centre offline", () => {
  beforeEach(async () => {
    jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
    await renderApp(await createTestEnvironment());
    await pressControl("tab", "Support");
    await enterText("Search help", "pairing");
  });

  test("the matching article is listed with an excerpt", () => {
    expect(screen.getByRole("button", { name: /Pairing a module/ })).toHaveTextContent(
      /Pairing happens inside Gaugebook/,
    );
  });

  test("the matching article opens", async () => {
    await pressButton(/Pairing a module/);

    expect(screen.getByText("Switch the module on and hold it close to the phone.")).toBeOnTheScreen();
  });
});
