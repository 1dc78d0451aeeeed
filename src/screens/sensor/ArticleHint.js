import { useNavigation } from "@react-navigation/native";
import { HintStrip } from "../../components/HintStrip";

/** A HintStrip that opens the support article `articleId`. */
export function ArticleHint({ articleId, ...hintProps }) {
  const navigation = useNavigation();
  return <HintStrip icon="help-buoy" onPress={() => navigation.navigate("Article", { articleId })} {...hintProps} />;
}
