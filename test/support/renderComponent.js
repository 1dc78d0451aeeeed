import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "../../src/locales/i18n";

const i18n = createI18n("en-GB");

function Providers({ children }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** Renders a shared component in English, without the app around it. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
