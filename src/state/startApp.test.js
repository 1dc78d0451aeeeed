import { useQuery } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { waitUntilSettled } from "../../test/support/renderApp";
import { createI18n } from "../locales/i18n";
import { startApp } from "./startApp";

test.each([
  ["success", () => Promise.resolve([])],
  ["error", () => Promise.reject(new Error("Read failed"))],
])("the status %s reaches a screen whose content has not read its query yet", async (expectedStatus, queryFn) => {
  const { services } = await createTestEnvironment();
  const { queryClient, stopApp } = await startApp(services, createI18n("en-GB"));

  const { result } = renderHook(() => {
    const query = useQuery({ queryKey: ["jobs"], queryFn }, queryClient);
    return { query, refetch: query.refetch };
  });
  await waitUntilSettled();

  expect(result.current.query.status).toBe(expectedStatus);
  await stopApp();
});
