import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { deleteEmptyQuickJob } from "../../database/quickJobs";
import { useAppContext } from "../../state/AppContext";

/** Deletes an empty quick job when the runner closes as its last screen, so that it does not stay on Home. */
export function useEmptyJobCleanup(jobId) {
  const navigation = useNavigation();
  const { database } = useAppContext();

  useEffect(() => {
    return () => {
      const hasJobScreen = navigation.getState().routes.some((route) => route.params?.jobId === jobId);
      if (!hasJobScreen) {
        // A failure needs no message, because it only leaves a draft that the user can delete.
        database.write((connection) => deleteEmptyQuickJob(connection, jobId)).catch(() => {});
      }
    };
  }, [navigation, database, jobId]);
}
