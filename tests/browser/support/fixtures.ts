import { test as base, expect } from "@playwright/test";

import { holdClock } from "./app";

type Fixtures = {
  /** Lets the app's clock run and its sheets slide, for a test that no pause and no date can upset. */
  realTime: boolean;
  /** Lets console messages and page errors that match pass, for the rest of this test. */
  allowConsole: (expected: RegExp) => void;
};

/** Fails on a console error or warning, a page error, or a request that would leave the origin. */
export const test = base.extend<Fixtures>({
  realTime: [false, { option: true }],
  contextOptions: ({ contextOptions, realTime }, provide) =>
    provide({ ...contextOptions, reducedMotion: realTime ? "no-preference" : "reduce" }),
  async context({ context, realTime }, provide) {
    if (!realTime) await holdClock(context);
    await provide(context);
  },
  allowConsole: [
    async ({ context, baseURL }, provide) => {
      const allowed: RegExp[] = [];
      const complaints: string[] = [];
      const outsideRequests: string[] = [];
      const ownHost = new URL(baseURL!).host;
      const isOutside = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== ownHost;

      context.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) complaints.push(message.text());
      });
      context.on("weberror", (failure) => complaints.push(String(failure.error())));
      await context.route(isOutside, (route) => {
        outsideRequests.push(route.request().url());
        return route.abort();
      });
      await context.routeWebSocket(isOutside, (socket) => {
        outsideRequests.push(socket.url());
        return socket.close();
      });

      await provide((expected) => void allowed.push(expected));

      const unexpected = complaints.filter((text) => !allowed.some((rule) => rule.test(text)));
      expect(outsideRequests, "requests outside the app's origin").toEqual([]);
      expect(unexpected, "console errors, warnings and page errors").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
