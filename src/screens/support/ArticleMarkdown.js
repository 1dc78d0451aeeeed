import { View } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { StepNumber } from "../../components/StepNumber";
import { WARNING_MARKER } from "../../help/markdown";
import { useLocalizer } from "../../locales/useLocalizer";
import { mergeClasses } from "../../utils/mergeClasses";

const CALLOUT_STYLES = {
  tip: { icon: "bulb", tone: "accent", className: "border-accent/25 bg-accentTint" },
  warning: { icon: "warning", tone: "warning", className: "border-warning/25 bg-warningTint" },
};

const markdownParser = MarkdownIt();

function Callout({ kind, children }) {
  const { t } = useLocalizer();
  const { icon, tone, className } = CALLOUT_STYLES[kind];

  return (
    <View className={mergeClasses("gap-1.5 rounded-control border p-3.5", className)}>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} tone={tone} />
        <AppText variant="label" tone={tone}>
          {t(`support:callout.${kind}`)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function getFirstText(node) {
  return node.children.length > 0 ? getFirstText(node.children[0]) : node.content;
}

function renderColumn(node, children) {
  return (
    <View key={node.key} className="gap-3">
      {children}
    </View>
  );
}

// The library's own rules set font weights, which on a phone do not select one of Inter's font families.
const RENDER_RULES = {
  body: renderColumn,
  bullet_list: renderColumn,
  ordered_list: renderColumn,
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row items-start gap-2.5">
      {list.type === "ordered_list" ? (
        <StepNumber number={node.index + 1} className="-mt-px min-h-6 min-w-6" />
      ) : (
        <View className="ml-0.5 mt-2 h-1.5 w-1.5 rounded-full bg-accent" />
      )}
      <View className="flex-1">{children}</View>
    </View>
  ),
  blockquote: (node, children) => (
    <Callout key={node.key} kind={getFirstText(node).startsWith(WARNING_MARKER) ? "warning" : "tip"}>
      {children}
    </Callout>
  ),
  paragraph: renderColumn,
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  strong: (node, children) => (
    <AppText key={node.key} className="font-bold">
      {children}
    </AppText>
  ),
  text: (node) => node.content.replace(WARNING_MARKER, ""),
};

export function ArticleMarkdown({ markdown }) {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}
