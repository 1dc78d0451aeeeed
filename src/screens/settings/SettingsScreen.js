import { useNavigation } from "@react-navigation/native";
import { HintStrip } from "../../components/HintStrip";
import { IconTile } from "../../components/IconTile";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { QueryView } from "../../components/QueryView";
import { SectionHeader } from "../../components/SectionHeader";
import { getSettings } from "../../database/settings";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { BackupCard } from "../backup/BackupCard";
import { useBackupPanel } from "../backup/useBackupPanel";
import { LogoPreview } from "./LogoPreview";
import { PreferencesCard } from "./PreferencesCard";

function LetterheadCard({ settings, isDisabled }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { companyName, companyAddress, companyPhone, companyEmail, logoPath } = settings;

  return (
    <ListCard>
      <ListRow
        leading={
          logoPath ? (
            <LogoPreview logoPath={logoPath} className="h-14 w-14" />
          ) : (
            <IconTile icon="ribbon" tone="building" />
          )
        }
        title={companyName || t("settings:letterhead.emptyTitle")}
        subtitle={
          joinParts([companyAddress, companyPhone, companyEmail], "\n") || t("settings:letterhead.emptySubtitle")
        }
        maxLineCount={4}
        disabled={isDisabled}
        onPress={() => navigation.navigate("Letterhead")}
      />
    </ListCard>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useLocalizer();
  const { systemSettings } = useAppContext().services;
  const settingsQuery = useDatabaseQuery(getSettings);
  const backupPanel = useBackupPanel();
  const isDisabled = backupPanel !== null;

  return (
    <StackScreen title={t("settings:title")} footer={backupPanel}>
      <ScreenScrollView>
        <QueryView query={settingsQuery}>
          {(settings) => (
            <>
              <SectionHeader title={t("settings:letterhead.title")} />
              <LetterheadCard settings={settings} isDisabled={isDisabled} />
              <SectionHeader title={t("settings:general")} />
              <PreferencesCard settings={settings} isDisabled={isDisabled} />
              <SectionHeader title={t("settings:data")} />
              <BackupCard lastBackupAt={settings.lastBackupAt} isDisabled={isDisabled} />
            </>
          )}
        </QueryView>
        <SectionHeader
          title={t("settings:about")}
          detail={t("settings:version", { version: systemSettings.appVersion })}
        />
        <HintStrip
          icon="lock-closed"
          text={t("settings:privacy.title")}
          detail={t("settings:privacy.statement")}
          onPress={() => navigation.navigate("Article", { articleId: "privacy" })}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
