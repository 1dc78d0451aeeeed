import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { HintStrip } from "../../components/HintStrip";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { CardSegment } from "../../components/ListCard";
import { listTopics } from "../../help/catalog";
import { useLocalizer } from "../../locales/useLocalizer";
import { ArticleRow } from "./ArticleRow";
import { ExpandableCard } from "./ExpandableCard";
import { TOPIC_STYLES } from "./topicStyles";

function TopicCard({ topic }) {
  const { t } = useLocalizer();
  const topicStyle = TOPIC_STYLES[topic.id];

  return (
    <ExpandableCard
      leading={<IconTile {...topicStyle} />}
      title={t(`support:topics.${topic.id}.title`)}
      subtitle={t(`support:topics.${topic.id}.subtitle`)}
      className="py-3.5"
    >
      {topic.articles.map((article) => (
        <CardSegment key={article.id} isLast={article === topic.articles.at(-1)}>
          <ArticleRow
            article={article}
            className="min-h-14"
            leading={
              <View className="w-11 items-center">
                <Icon name={`${article.icon}-outline`} size={22} color={topicStyle.color} />
              </View>
            }
          />
        </CardSegment>
      ))}
    </ExpandableCard>
  );
}

export function TopicList() {
  const { t, language } = useLocalizer();
  const navigation = useNavigation();

  return (
    <>
      <HintStrip
        icon="flash"
        text={t("support:start.title")}
        detail={t("support:start.detail")}
        onPress={() => navigation.navigate("Article", { articleId: "first-measurement" })}
      />
      {listTopics(language).map((topic) => (
        <TopicCard key={topic.id} topic={topic} />
      ))}
      <HintStrip
        icon="cloud-offline"
        tone="pass"
        text={t("support:offline.title")}
        detail={t("support:offline.detail")}
      />
    </>
  );
}
