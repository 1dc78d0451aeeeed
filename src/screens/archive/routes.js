import { ArchiveScreen } from "./ArchiveScreen";

export const archiveRoutes = { Archive: ArchiveScreen };
