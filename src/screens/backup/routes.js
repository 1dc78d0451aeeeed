import { SendDataScreen } from "./SendDataScreen";

export const backupRoutes = { SendData: SendDataScreen };
