import { ArticleScreen } from "./ArticleScreen";
import { SupportScreen } from "./SupportScreen";

export const supportRoutes = { Support: SupportScreen, Article: ArticleScreen };
