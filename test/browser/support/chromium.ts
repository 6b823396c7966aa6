import which from "which";

const usualNames = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
];

/** Launch options for the system's Chromium. */
export function systemChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  const executablePath = (chosen ? [chosen] : usualNames)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file."
    );
  }
  // Playwright itself turns off the first run, background networking, updates and sync.
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
