import { Fragment } from "react";
import { AppText } from "../../components/AppText";
import { NoMatchState } from "../../components/EmptyState";
import { ListCard } from "../../components/ListCard";
import { SectionHeader } from "../../components/SectionHeader";
import { searchArticles } from "../../help/searchArticles";
import { useLocalizer } from "../../locales/useLocalizer";
import { ArticleRow } from "./ArticleRow";

function Excerpt({ words }) {
  return words.map(({ text, isMatch }, index) => (
    <Fragment key={index}>
      {index > 0 && " "}
      {isMatch ? (
        <AppText variant="caption" tone="accent" className="bg-accentTint font-bold">
          {text}
        </AppText>
      ) : (
        text
      )}
    </Fragment>
  ));
}

export function SearchResults({ query, onClear }) {
  const { t, language } = useLocalizer();
  const matches = searchArticles(query, language);

  if (matches.length === 0) {
    return <NoMatchState query={query} onClear={onClear} />;
  }
  return (
    <>
      <SectionHeader title={t("support:matchCount", { count: matches.length })} />
      <ListCard>
        {matches.map(({ article, excerpt }) => (
          <ArticleRow key={article.id} article={article} query={query} subtitle={<Excerpt words={excerpt} />} />
        ))}
      </ListCard>
    </>
  );
}
