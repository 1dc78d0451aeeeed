import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { createLocalizer } from "./localizer";

const LocalizerContext = createContext(null);

/** Subscribes to the language once for all screens, because each call of `useTranslation` copies the i18n instance. */
export function LocalizerProvider({ children }) {
  const { i18n } = useTranslation();
  return <LocalizerContext value={createLocalizer({ locale: i18n.language })}>{children}</LocalizerContext>;
}

/** Returns the localizer of the current language; the component re-renders when the language changes. */
export function useLocalizer() {
  return use(LocalizerContext);
}
