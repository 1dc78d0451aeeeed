import { StackActions, useNavigation } from "@react-navigation/native";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { TOPIC_STYLES } from "./topicStyles";

export function ArticleIcon({ article, size }) {
  return <IconTile icon={article.icon} color={TOPIC_STYLES[article.topicId].color} size={size} />;
}

/** A row that opens `article`, with the sections that match `query` expanded. */
export function ArticleRow({ article, query, ...rowProps }) {
  const navigation = useNavigation();

  // navigate would reuse the current screen if that is an article too, and Back would skip it.
  function openArticle() {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push("Article", { articleId: article.id, query }));
    }
  }

  return (
    <ListRow
      leading={<ArticleIcon article={article} />}
      title={article.title}
      maxLineCount={4}
      onPress={openArticle}
      {...rowProps}
    />
  );
}
