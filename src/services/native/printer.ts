import { printToFileAsync } from "expo-print";

import { oneAtATime } from "@/lib/oneAtATime";

import type { Paper, PendingFile, Printer } from "../types";
import { pendingFileAt } from "./files";

// A web view that runs out of memory never answers, and would hold up every later report.
const TIMEOUT_MS = 180_000;

const inTurn = oneAtATime();

async function printToFile(html: string, paper: Paper): Promise<PendingFile> {
  const { widthPt, heightPt, marginPt } = paper;
  const { uri } = await printToFileAsync({
    html,
    // Android takes whole points.
    width: Math.round(widthPt),
    height: Math.round(heightPt),
    // Only iOS reads these. Android follows the page's own `@page` rule.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Otherwise Android applies the user's text size, and pages overflow.
    textZoom: 100,
  });
  return pendingFileAt(uri);
}

function withTimeout(printing: Promise<PendingFile>): Promise<PendingFile> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error("Printing timed out"));
      printing.then((late) => late.discard()).catch(() => undefined);
    }, TIMEOUT_MS);
    void printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const printer: Printer = {
  print: (html, paper) => inTurn(() => withTimeout(printToFile(html, paper))),
};
