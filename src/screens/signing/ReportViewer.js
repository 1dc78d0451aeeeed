import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { COLUMN_CLASSES, useContentBottomPadding } from "../../components/layout/ScreenFrame";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { Spinner } from "../../components/Spinner";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { mergeClasses } from "../../utils/mergeClasses";

const PDF_VIEW_STYLE = { flex: 1, backgroundColor: "transparent" };

function LoadingState() {
  const { t } = useLocalizer();

  return (
    <View className="flex-1 items-center justify-center gap-3">
      <Spinner size="large" />
      <AppText tone="secondary">{t("signing:preview.loading")}</AppText>
    </View>
  );
}

/** Shows `reportFile`, a result of `useReportFile`. */
export function ReportViewer({ reportFile, onRegenerate }) {
  const { t } = useLocalizer();
  const { pdfPath, isUnavailable, markUnreadable } = reportFile;
  const { PdfView, fileStorage } = useAppContext().services;
  const paddingBottom = useContentBottomPadding();

  if (isUnavailable) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="error"
          title={t("signing:preview.errorTitle")}
          message={t("signing:preview.errorMessage")}
          action={{
            label: t("signing:preview.errorAction"),
            icon: "refresh",
            variant: "tinted",
            onPress: onRegenerate,
          }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <View className={mergeClasses(COLUMN_CLASSES, "flex-1")} style={{ paddingBottom }}>
      <View className="flex-1 overflow-hidden rounded-control">
        {pdfPath ? (
          <PdfView key={pdfPath} uri={fileStorage.getUri(pdfPath)} style={PDF_VIEW_STYLE} onError={markUnreadable} />
        ) : (
          <LoadingState />
        )}
      </View>
    </View>
  );
}
