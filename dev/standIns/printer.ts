import type { Printer } from "@/services/types";

import { PRINT_PATH } from "../printPath";
import { pendingFileOf } from "./files";

let failing = false;

export const printer: Printer = {
  async print(html) {
    if (failing) throw new Error("The print job failed.");
    const response = await fetch(PRINT_PATH, { method: "POST", body: new Blob([html]) });
    if (!response.ok) throw new Error(await response.text());
    return pendingFileOf([await response.blob()]);
  },
};

export const printerControls = {
  fail(next: boolean): void {
    failing = next;
  },
};
