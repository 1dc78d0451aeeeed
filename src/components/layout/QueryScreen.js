import { hasQueryData, QueryView } from "../QueryView";
import { COLUMN_CLASSES } from "./ScreenFrame";
import { StackScreen } from "./StackScreen";

/** Renders the whole screen `children(data)` once `query` has loaded, and until then a StackScreen with `title`. */
export function QueryScreen({ query, title, children }) {
  if (hasQueryData(query)) {
    return children(query.data);
  }
  return (
    <StackScreen title={title}>
      <QueryView query={query} className={COLUMN_CLASSES} />
    </StackScreen>
  );
}
