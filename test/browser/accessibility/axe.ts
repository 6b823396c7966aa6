import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const levels = ["2a", "2aa", "2aaa", "21a", "21aa", "22aa"];

/** What axe finds against WCAG 2.2, its contrast of 7:1 included. */
export async function axeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather them in.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(levels.map((level) => `wcag${level}`))
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`)
  );
}
