import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Toast } from "../../components/Toast";
import { useMessageStore } from "../../state/AppContext";
import { playHaptic } from "../../utils/haptics";

const TONE_BEHAVIOURS = {
  pass: { haptic: "success", durationMs: 3000 },
  fail: { haptic: "error", durationMs: 15_000 },
};

/** Shows the current message. Its help link is hidden while a dialog would cover the article. */
export function MessageHost({ hasOpenDialog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useMessageStore((state) => state.message);
  const dismissMessage = useMessageStore((state) => state.dismissMessage);
  const text = message && t(message.messageKey, message.values);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const { haptic, durationMs } = TONE_BEHAVIOURS[message.tone];
    playHaptic(haptic);
    AccessibilityInfo.announceForAccessibility(text);
    const timeoutId = setTimeout(dismissMessage, durationMs);
    return () => clearTimeout(timeoutId);
  }, [message, text, dismissMessage]);

  if (!message) {
    return null;
  }

  function openArticle() {
    dismissMessage();
    navigation.navigate("Article", { articleId: message.articleId });
  }

  const hasHelpLink = message.articleId && !hasOpenDialog;
  return (
    <Toast tone={message.tone} text={text} onOpenHelp={hasHelpLink ? openArticle : null} onClose={dismissMessage} />
  );
}
