import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/server/chromium";

const port = process.env.PORT || "8097";
const baseURL = `http://127.0.0.1:${port}`;

/** Chromium heeds only the last `--disable-features`, so ours has to repeat Playwright's. */
const PLAYWRIGHT_DISABLES = [
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "TcpPortRandomizationWin",
  "ThirdPartyStoragePartitioning",
].join();

export default defineConfig({
  testDir: "tests/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Toronto",
    launchOptions: {
      executablePath: findChromium(),
      // A page lives for seconds, in which an emulated GPU and an optimising compiler only cost time.
      args: [
        "--disable-gpu",
        "--disable-software-rasterizer",
        "--js-flags=--max-optimized-bytecode-size=0",
        // Each test's unseen window would load the address bar's pop-ups in a renderer of their own.
        `--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,${PLAYWRIGHT_DISABLES}`,
      ],
    },
    screenshot: "only-on-failure",
  },
  webServer: {
    command: "npm run preview",
    env: { PORT: port },
    url: baseURL,
    timeout: 300_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
  },
});
