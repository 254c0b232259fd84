import { chromium, type Browser } from "@playwright/test";
import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { PRINT_PATH } from "../printPath";
import { findChromium } from "./chromium";

type Handler = (request: IncomingMessage, response: ServerResponse, next?: () => void) => void;

let warmBrowser: Promise<Browser> | undefined;

async function launch(): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Routing does not see a preconnect hint.
    args: ["--host-resolver-rules=MAP * ~NOTFOUND"],
    // The server decides when to exit, and Playwright ends the browser then.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  return browser.on("disconnected", () => (warmBrowser = undefined));
}

async function printToPdf(html: string): Promise<Buffer> {
  warmBrowser ??= launch().catch((error: unknown) => {
    warmBrowser = undefined;
    throw error;
  });
  const page = await (await warmBrowser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route("**", (route) => route.abort());
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}

/** Origin turns away other sites; Host turns away one whose name was pointed at loopback. */
function isFromOwnPage({ headers: { host = "", origin } }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host) && origin === `http://${host}`;
}

/** Answers HTML posted to the print path with a PDF, and passes every other request on. */
export function withPrinter(serve: Handler): Handler {
  return (request, response, next) => {
    if (request.method !== "POST" || request.url !== PRINT_PATH) {
      return serve(request, response, next);
    }
    const answer = (status: number, body: string | Buffer, type = "text/plain"): void =>
      void response.writeHead(status, { "Content-Type": type }).end(body);
    if (!isFromOwnPage(request)) return answer(403, "This server prints for its own page only.");
    text(request)
      .then(printToPdf)
      .then(
        (pdf) => answer(200, pdf, "application/pdf"),
        (error: Error) => answer(500, error.message),
      );
  };
}
