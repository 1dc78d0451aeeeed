import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { IconTile } from "../../components/IconTile";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { TabScreen } from "../../components/layout/TabScreen";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { QueryView } from "../../components/QueryView";
import { SectionHeader } from "../../components/SectionHeader";
import { getHomeSummary } from "../../database/jobLists";
import { useLocalizer } from "../../locales/useLocalizer";
import { useCurrentDate } from "../../state/useCurrentDate";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { BackupReminder } from "../backup/BackupReminder";
import { JobRow } from "../jobs/JobRow";
import { useJobNavigation } from "../jobs/useJobNavigation";
import { SensorPill } from "../sensor/SensorPill";
import { ActionTiles } from "./ActionTiles";
import { ContinueCard } from "./ContinueCard";

function RecentJobs({ jobs, currentDate }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { openJob } = useJobNavigation();

  return (
    <>
      <SectionHeader
        title={t("home:recentJobs")}
        action={{ label: t("home:seeAll"), onPress: () => navigation.navigate("JobList") }}
      />
      <ListCard>
        {jobs.map((job) => (
          <JobRow key={job.id} job={job} currentDate={currentDate} onPress={() => openJob(job)} />
        ))}
      </ListCard>
    </>
  );
}

function NoCustomersCard() {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  return (
    <Card>
      <EmptyState
        className="p-0"
        illustration="customers"
        title={t("home:noCustomers.title")}
        message={t("home:noCustomers.message")}
        action={{
          label: t("home:noCustomers.action"),
          icon: "person-add",
          variant: "tinted",
          className: "mt-2 w-full",
          onPress: () => navigation.navigate("CustomerEditor"),
        }}
      />
    </Card>
  );
}

export function HomeScreen({ navigation }) {
  const { t, formatDate } = useLocalizer();
  const currentDate = useCurrentDate();
  const query = useDatabaseQuery(getHomeSummary);

  return (
    <TabScreen
      title={t("common:appName")}
      overline={formatDate(currentDate, "weekdayDayMonth")}
      headerAction={<SensorPill />}
    >
      <ScreenScrollView>
        <ActionTiles />
        <QueryView query={query}>
          {({ activeJob, resumePoint, recentJobs, hasCustomers }) => (
            <>
              {activeJob && <ContinueCard job={activeJob} resumePoint={resumePoint} />}
              <BackupReminder />
              {recentJobs.length > 0 && <RecentJobs jobs={recentJobs} currentDate={currentDate} />}
              {!hasCustomers && <NoCustomersCard />}
            </>
          )}
        </QueryView>
        <ListCard>
          <ListRow
            aria-label={t("home:settings.title")}
            leading={<IconTile icon="settings" tone="secondary" />}
            title={t("home:settings.title")}
            subtitle={t("home:settings.subtitle")}
            onPress={() => navigation.navigate("Settings")}
          />
        </ListCard>
      </ScreenScrollView>
    </TabScreen>
  );
}
