import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { useLocalizer } from "../../locales/useLocalizer";
import { getInitialRunnerState } from "../../state/runner/createRunnerStore";
import { useNewRunnerStore } from "../../state/runner/useNewRunnerStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { ThemeScope, useTheme } from "../../theme/ThemeScope";
import { RunnerDialogHost } from "./dialogs/RunnerDialogHost";
import { RunnerStoreContext } from "./RunnerContext";
import { RunnerView } from "./RunnerView";
import { useEmptyJobCleanup } from "./useEmptyJobCleanup";

// The store keeps itself current, so the samples are not read again after every write.
const QUERY_OPTIONS = { staleTime: "static" };

function RunnerStoreProvider({ initialState, children }) {
  return <RunnerStoreContext value={useNewRunnerStore(initialState)}>{children}</RunnerStoreContext>;
}

export function RunnerScreen({ route }) {
  const { t } = useLocalizer();
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const query = useDatabaseQuery(getInitialRunnerState, [route.params.jobPointId], QUERY_OPTIONS);
  useEmptyJobCleanup(route.params.jobId);

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <QueryScreen query={query} title={t("runner:title")}>
        {(initialState) => (
          <RunnerStoreProvider key={initialState.jobPoint.id} initialState={initialState}>
            <RunnerDialogHost scheme={scheme}>
              <RunnerView />
            </RunnerDialogHost>
          </RunnerStoreProvider>
        )}
      </QueryScreen>
    </ThemeScope>
  );
}
