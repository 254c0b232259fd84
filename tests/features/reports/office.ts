import { parse } from "papaparse";

import { findJob } from "@/features/jobs/repositories/jobRepository";
import type { Job } from "@/features/jobs/types";
import { listPiles } from "@/features/piles/repositories/pileRepository";
import { makeReport } from "@/features/reports/makeReport";
import { paperFor } from "@/features/reports/pdf/paper";
import type { ReportContent, ReportOrder } from "@/features/reports/types";
import type { Language } from "@/lib/locale";
import type { FileKind } from "@/services/types";

import { createVirtualClock } from "../../../dev/crew/virtualClock";
import { JOB_ID } from "../../support/app";
import { wordingFor } from "../../support/wording";
import { MORNING } from "../../support/handset";
import type { Site } from "../../support/site";

export const wordingIn = (language: Language) =>
  wordingFor(
    language === "en"
      ? { language, torqueUnit: "ftlbf", depthUnit: "ft" }
      : { language, torqueUnit: "Nm", depthUnit: "m" },
    [],
  );

type Wishes = Partial<ReportContent & Pick<ReportOrder, "pileIds" | "company">> & {
  language?: Language;
  job?: Partial<Job>;
  signal?: AbortSignal;
};

/** Makes reports of a site's job on a disk in memory. Its "PDF" is the HTML that was printed. */
export function officeAt(site: Site) {
  const disk = {
    kept: new Map<string, string>(),
    unfinished: new Set<string[]>(),
    /** Runs before each append and each print, which are counted from 1 in each report. */
    beforeWrite: (_nth: number, _text: string): unknown => undefined,
  };
  function pendingFile(parts: string[]) {
    disk.unfinished.add(parts);
    return {
      async keepAs(name: string, kind: FileKind) {
        disk.unfinished.delete(parts);
        disk.kept.set(name, parts.join(""));
        return { uri: name, name, kind, sizeBytes: Buffer.byteLength(disk.kept.get(name)!) };
      },
      discard: async () => void disk.unfinished.delete(parts),
    };
  }

  async function make({ language = "en", job, pileIds, company, signal, ...content }: Wishes) {
    let writes = 0;
    const completed = (await listPiles(site.db, JOB_ID)).filter(({ summary }) => summary);
    const order: ReportOrder = {
      content: { format: "pdf", withReadings: true, sheet: "readings", ...content },
      job: { ...(await findJob(site.db, JOB_ID))!, ...job },
      pileIds: pileIds ?? completed.map(({ pile }) => pile.id),
      company: company ?? { companyName: null, companyLogo: null },
      wording: wordingIn(language),
      paper: paperFor([]),
    };
    const services = {
      clock: createVirtualClock(MORNING, "Europe/Berlin"),
      printer: {
        async print(html: string) {
          await disk.beforeWrite((writes += 1), html);
          return pendingFile([html]);
        },
      },
      files: {
        async startText() {
          const parts: string[] = [];
          async function append(text: string) {
            await disk.beforeWrite((writes += 1), text);
            parts.push(text);
          }
          return { ...pendingFile(parts), append };
        },
      },
    };
    const watch = { signal: signal ?? new AbortController().signal, onProgress() {} };
    const report = await makeReport(site.db, services, order, watch);
    return { order, report, contents: disk.kept.get(report.file.name)! };
  }

  return {
    disk,
    make,
    async csv(wishes: Wishes = {}) {
      const made = await make({ ...wishes, format: "csv" });
      const delimiter = (wishes.language ?? "en") === "en" ? "," : ";";
      const { data, errors, meta } = parse<Record<string, string>>(made.contents, {
        delimiter,
        header: true,
        skipEmptyLines: true,
      });
      // A row with more or fewer cells than the header is one of these errors.
      expect(errors).toEqual([]);
      return { ...made, rows: data, header: meta.fields! };
    },
    async pdf(wishes: Wishes = {}) {
      const made = await make(wishes);
      const text = made.contents
        .replace(/<head>.*<\/head>|<wbr>/gs, "")
        .replace(/<[^>]*>/g, " ")
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
        .replace(/\s+/g, " ");
      return { ...made, text };
    },
  };
}
