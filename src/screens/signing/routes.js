import { ReportPreviewScreen } from "./ReportPreviewScreen";
import { SigningScreen } from "./SigningScreen";

export const signingRoutes = { Signing: SigningScreen, ReportPreview: ReportPreviewScreen };
