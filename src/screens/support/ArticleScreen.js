import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCard } from "../../components/ListCard";
import { SectionHeader } from "../../components/SectionHeader";
import { getSearchTerms } from "../../domain/text";
import { getArticle } from "../../help/catalog";
import { splitSections } from "../../help/markdown";
import { countMatchingTerms } from "../../help/searchArticles";
import { useLocalizer } from "../../locales/useLocalizer";
import { ArticleMarkdown } from "./ArticleMarkdown";
import { ArticleIcon, ArticleRow } from "./ArticleRow";
import { ExpandableCard } from "./ExpandableCard";

function StaticSection({ title, markdown }) {
  return (
    <Card>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <ArticleMarkdown markdown={markdown} />
    </Card>
  );
}

function CollapsibleSection({ title, markdown, query }) {
  const isMatch = countMatchingTerms(`${title}\n${markdown}`, getSearchTerms(query)) > 0;

  return (
    <ExpandableCard title={title} className="px-4" isInitiallyExpanded={isMatch}>
      <View className="px-4 pb-4">
        <ArticleMarkdown markdown={markdown} />
      </View>
    </ExpandableCard>
  );
}

export function ArticleScreen({ route }) {
  const { articleId, query = "" } = route.params;
  const { t, language } = useLocalizer();
  const article = getArticle(articleId, language);
  const Section = article.hasCollapsedSections ? CollapsibleSection : StaticSection;

  return (
    <StackScreen title={article.title} subtitle={t(`support:topics.${article.topicId}.title`)}>
      <ScreenScrollView>
        <View className="flex-row items-center gap-3 py-2">
          <ArticleIcon article={article} size={48} />
          <AppText variant="strong" className="flex-1">
            {article.summary}
          </AppText>
        </View>
        {splitSections(article.markdown).map((section) => (
          <Section key={section.title} query={query} {...section} />
        ))}
        <SectionHeader title={t("support:related")} />
        <ListCard>
          {article.relatedIds.map((relatedId) => (
            <ArticleRow key={relatedId} article={getArticle(relatedId, language)} />
          ))}
        </ListCard>
      </ScreenScrollView>
    </StackScreen>
  );
}
