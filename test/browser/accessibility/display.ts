// What a phone's display has and a browser lacks: a notch, a home bar and a text size setting.
import type { Page } from "@playwright/test";

const plain = { top: 0, right: 0, bottom: 0, left: 0 };

function display(width: number, height: number, fontScale = 1, insets = {}) {
  return { width, height, fontScale, insets: { ...plain, ...insets } };
}

export type Display = ReturnType<typeof display>;

export const displays = {
  small: display(320, 568, 1, { top: 20 }),
  "small, 200% text": display(320, 568, 2, { top: 20 }),
  "small landscape, 200% text": display(667, 375, 2),
  landscape: display(844, 390, 1, { left: 47, right: 47, bottom: 21 }),
  tablet: display(820, 1180, 1, { top: 24, bottom: 20 }),
  portrait: display(390, 844, 1, { top: 47, bottom: 34 }),
};

/** Runs in the page: scales each text as React Native would, until nothing moves any more. */
async function scaleAndRest({ width, height, fontScale }: Display) {
  // react-native-web drops these two props, so they are read from React's tree.
  function growthOf(element) {
    const key = Object.keys(element).find((k) => k.startsWith("__reactFiber"));
    let fiber = element[key!]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier)
        return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scale(element) {
    const { style, dataset } = element;
    const growth = growthOf(element);
    dataset.size ??= getComputedStyle(element).fontSize;
    element.toggleAttribute("data-scaled", growth > 1);
    if (growth === 1) return;
    const grown = (size) => (size ? `calc(${size} * ${growth})` : "normal");
    style.setProperty("--size", grown(style.fontSize || dataset.size));
    style.setProperty("--line", grown(style.lineHeight));
  }

  // The test's clock replaces requestAnimationFrame, but an observer waits for a real frame.
  function nextFrame() {
    return new Promise((resolve) =>
      new ResizeObserver((_, observer) => {
        observer.disconnect();
        requestAnimationFrame(resolve);
      }).observe(document.body)
    );
  }

  while (innerWidth !== width || innerHeight !== height) await nextFrame();
  if (globalThis.fontScale !== fontScale) {
    globalThis.fontScale = fontScale;
    visualViewport!.dispatchEvent(new Event("resize"));
  }
  for (let still = 0, before = ""; still < 2; await nextFrame()) {
    const texts = [...document.querySelectorAll("[dir], input, textarea")];
    texts.forEach(scale);
    const places = JSON.stringify(texts.map((t) => t.getBoundingClientRect()));
    // The app learns of new insets at the end of a transition.
    const isAtRest =
      places === before &&
      !document.getAnimations().some((a) => a instanceof CSSTransition);
    still = isAtRest ? still + 1 : 0;
    before = places;
  }
}

/** Restarts the app, and gives a function that shows it on a display and waits until it is at rest. */
export async function emulateDisplays(page: Page) {
  // react-native-web always reports a font scale of 1, and refuses Dimensions.set.
  await page.route("**/_expo/**/index-*.js", async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: "text/javascript",
      body: script.replaceAll("fontScale:1,", "fontScale:self.fontScale??1,"),
    });
  });
  await page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      [data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }
    `);
    document.adoptedStyleSheets.push(sheet);
  });
  await page.reload();
  const devtools = await page.context().newCDPSession(page);
  return async (shown: Display) => {
    const { width, height, insets } = shown;
    await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate(scaleAndRest, shown);
  };
}
