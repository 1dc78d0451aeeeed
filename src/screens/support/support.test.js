import { screen } from "@testing-library/react-native";
import { createTestEnvironment, GERMAN_LOCALE } from "../../../test/support/createTestEnvironment";
import {
  enterText,
  openScreen,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
} from "../../../test/support/renderApp";

async function openSupport() {
  await renderApp(await createTestEnvironment());
  await pressControl("tab", "Support");
}

test("a topic shows its articles only once it is expanded", async () => {
  await openSupport();
  expect(screen.queryByText("Supported instruments")).toBeNull();

  await pressButton(/^Instruments/);

  expect(screen.getByRole("button", { name: "Supported instruments" })).toBeOnTheScreen();
});

test("a search without a match leads back to the topics", async () => {
  await openSupport();
  await enterText("Search help", "quark");

  await pressButton("Clear search");

  expect(screen.getByText("Solving problems")).toBeOnTheScreen();
});

test("a search result opens with only the matching problem expanded", async () => {
  await openSupport();
  await enterText("Search help", "thousands");

  await pressButton(/Known problems/);

  expect(screen.getByRole("button", { expanded: true })).toHaveTextContent(/A number is refused/);
});

test("a double tap opens an article once", async () => {
  await openSupport();
  await enterText("Search help", "icloud");

  await pressButtonTwice(/Privacy/);
  await pressButton("Back");

  expect(screen.getByText("1 article")).toBeOnTheScreen();
});

test("Back returns from a related article to the first one", async () => {
  await openSupport();
  await openScreen("Article", { articleId: "permissions" });
  await pressButton("Privacy");

  await pressButton("Back");

  expect(screen.getByText("What they are for")).toBeOnTheScreen();
});

test("a warning is labelled in place of its marker", async () => {
  await openSupport();

  await openScreen("Article", { articleId: "export" });

  expect(screen.getByText("Important")).toBeOnTheScreen();
  expect(screen.getByText("An export is not a backup. Gaugebook cannot read it back in.")).toBeOnTheScreen();
});

test("a German phone shows the German article", async () => {
  await renderApp(await createTestEnvironment({ locale: GERMAN_LOCALE }));

  await openScreen("Article", { articleId: "pairing" });

  expect(screen.getByText("Ein Modul koppeln")).toBeOnTheScreen();
});
