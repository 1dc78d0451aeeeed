import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/support/renderComponent";
import { createLocalizer } from "../../locales/localizer";
import { Calendar } from "./Calendar";

const localizer = createLocalizer({ locale: "en-GB" });

// Hermes on iOS returns the "1" of "GMT+1" as a second part of the type "minute", which skews dayjs' time zones.
beforeEach(() => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function appendMinute(date) {
    return [...formatToParts.call(this, date), { type: "minute", value: "1" }];
  });
});

afterEach(() => jest.restoreAllMocks());

async function selectDay(dayLabel, calendarProps) {
  const handleChange = jest.fn();
  renderComponent(
    <Calendar localizer={localizer} initialMonth={new Date(2027, 0, 12)} onChange={handleChange} {...calendarProps} />,
  );
  fireEvent.press(await screen.findByRole("button", { name: dayLabel }));
  return handleChange;
}

test("a single day starts at local midnight", async () => {
  const handleChange = await selectDay("5", { mode: "single" });

  expect(handleChange).toHaveBeenLastCalledWith({ date: new Date(2027, 0, 5) });
});

test("a range ends on the tapped day", async () => {
  const handleChange = await selectDay("5", { mode: "range" });
  screen.rerender(
    <Calendar localizer={localizer} mode="range" startDate={new Date(2027, 0, 5)} onChange={handleChange} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "9" }));

  expect(handleChange).toHaveBeenLastCalledWith({
    startDate: new Date(2027, 0, 5),
    endDate: new Date(2027, 0, 9, 23, 59, 59, 999),
  });
});
