import { screen } from "@testing-library/react-native";
import { finishSampleJob } from "../../../dev/sampleData/finishSampleJob";
import { measureJobPoint } from "../../../dev/sampleData/measureJobPoint";
import { createSampleBuilding, createSampleCustomer } from "../../../dev/sampleData/sampleBuildings";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  advanceTime,
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
} from "../../../test/support/renderApp";
import { simulateWriteFailure } from "../../../test/support/simulateWriteFailure";
import { listCustomers } from "../../database/customers";
import { createQuickJob } from "../../database/jobCreation";
import { attachCustomer } from "../../database/jobs";

let environment;
let customerId;

beforeEach(async () => {
  environment = await createTestEnvironment();
  customerId = await environment.database.write(async (connection) => {
    await createSampleBuilding(connection);
    return createSampleCustomer(connection, { name: "MÜLLER", contacts: [] });
  });
  await renderApp(environment);
  await pressControl("tab", "Customers");
});

async function listStoredNames() {
  return (await environment.database.read(listCustomers)).map((customer) => customer.name);
}

test.each([
  ["muller", "MÜLLER"],
  [" petra  LANGE ", "Wohnbau Nord"],
])("searching for %j finds only %s", async (searchQuery, expectedName) => {
  await enterText("Search customers", searchQuery);

  expect(screen.getByText(/MÜLLER|Wohnbau Nord/)).toHaveTextContent(expectedName);
});

describe("editor", () => {
  beforeEach(() => pressButton("New customer"));

  test("refuses a blank name", async () => {
    await enterText("Name", "  ");
    await pressButton("Save");

    expect(screen.getByText("Fill in this field.")).toBeOnTheScreen();
  });

  test("saves a contact person with the customer", async () => {
    await enterText("Name", "Anke");
    await pressButton("Add contact person");
    await enterText("Contact name", "Jens");
    await enterText("Phone", "0171 555");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Call Jens" })).toBeOnTheScreen();
  });

  test("creates one customer on a double tap", async () => {
    await enterText("Name", " Anke ");

    await pressButtonTwice("Save");

    expect(await listStoredNames()).toEqual(["Anke", "MÜLLER", "Wohnbau Nord"]);
  });

  test("keeps the input when saving fails", async () => {
    await enterText("Name", "Anke");
    simulateWriteFailure(environment);

    await pressButton("Save");

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Anke");
  });

  test("asks before leaving with changes", async () => {
    await enterText("City", "Wedel");
    await pressButton("Back");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("customer screen", () => {
  test.each([
    ["Call Petra Lange", "tel:+494055501234"],
    ["E-mail Petra Lange", "mailto:lange@example.com"],
  ])("%s opens %s", async (buttonName, expectedUrl) => {
    await pressButton("Wohnbau Nord");
    await pressButton(buttonName);

    expect(environment.services.systemSettings.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test("explains why a customer with a building cannot be deleted", async () => {
    await pressButton("Wohnbau Nord");
    await pressButton("Delete customer");

    expect(screen.getByText("Reassign or delete buildings first")).toBeOnTheScreen();
  });

  test("removes a deleted customer from the list", async () => {
    await pressButton("MÜLLER");
    await pressButton("Delete customer");
    await pressButton("Delete");

    expect(screen.getByText(/MÜLLER|Wohnbau Nord/)).toHaveTextContent("Wohnbau Nord");
  });

  test("shares the customer's finished jobs as a ZIP", async () => {
    const jobId = await environment.database.write(async (connection) => {
      const quickJob = await createQuickJob(connection, { templateId: "general-temperature", name: "Tap" });
      await attachCustomer(connection, quickJob.jobId, customerId);
      await measureJobPoint(connection, quickJob.jobPointId, { values: 58 });
      return quickJob.jobId;
    });
    await Promise.all([finishSampleJob(environment, jobId), advanceTime(1000)]);

    await pressButton("MÜLLER");
    await pressButton("Export all jobs");
    await screen.findByRole("button", { name: "Done" }, { timeout: 10_000 });

    expect(environment.services.sharingService.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/MÜLLER.*\.zip$/),
      "application/zip",
    );
  });
});
