import { useTranslation } from "react-i18next";
import { memoizeByKey } from "../utils/memoizeByKey";
import { createLocalizer } from "./localizer";

const getLocalizer = memoizeByKey((locale) => createLocalizer({ locale }));

/** Returns the localizer of the current language; the component re-renders when the language changes. */
export function useLocalizer() {
  const { i18n } = useTranslation();
  return getLocalizer(i18n.language);
}
