import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppContext } from "../../state/AppContext";
import { subscribeToAppState } from "../../state/subscribeToAppState";

const PHOTO_SOURCES = ["camera", "library"];

/** `isAvailable` is false if both sources are denied. `requestAccess(source)` resolves to whether it is granted. */
export function usePhotoPermissions() {
  const { photoService } = useAppContext().services;
  const { data: statuses, refetch } = useQuery({
    queryKey: ["photoPermissions"],
    queryFn: () => Promise.all(PHOTO_SOURCES.map((source) => photoService.getPermission(source))),
  });

  // The user may have changed a permission in the system settings.
  useEffect(() => subscribeToAppState({ onBackground: () => {}, onForeground: refetch }), [refetch]);

  async function requestAccess(source) {
    const status = await photoService.requestPermission(source);
    await refetch();
    return status === "granted";
  }

  return { isAvailable: !statuses?.every((status) => status === "denied"), requestAccess };
}
