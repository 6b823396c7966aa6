// Hermes has no plural rules of its own.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { accounts } from "./en/accounts";
import { calendar } from "./en/calendar";
import { common } from "./en/common";
import { instructions } from "./en/instructions";
import { support } from "./en/support";

const translation = {
  ...common,
  ...calendar,
  ...instructions,
  ...support,
  ...accounts,
};

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // Text is never markup here; printed pages escape it themselves.
  interpolation: { escapeValue: false },
});

/** For code outside components. */
export const { t } = i18n;
