import type { Job } from "@/features/jobs/types";
import { reportFileName } from "@/features/reports/fileName";

import { wordingIn } from "./office";

/** The evening of 7 January in Vancouver. */
const NOW = { ms: Date.UTC(2027, 0, 8, 3), zone: "America/Vancouver" };

const nameFor = (name: string) =>
  reportFileName(
    {
      job: { name } as Job,
      content: { format: "pdf", withReadings: true, sheet: "piles" },
      wording: wordingIn("en"),
    },
    NOW,
  );

test.each([
  ["Alder Street annex", "Alder_Street_annex"],
  ['../a\\b:c*?"<>|[d]', "___a_b_c_______d_"],
  ["Mu\u0308ller-Süd_2", "Müller-Süd_2"],
  ["東京 Москва हिन्दी", "東京_Москва_हिन्दी"],
  ["A😀B\n", "A_B_"],
])("the job %j is filed as %s, under the local day", (name, safe) => {
  expect(nameFor(name)).toBe(`${safe}_20270107.pdf`);
});

test("the job's part is cut to 120 bytes between two characters", () => {
  expect(nameFor("x".repeat(500))).toBe(`${"x".repeat(120)}_20270107.pdf`);
  expect(nameFor(`a${"𠮷".repeat(40)}b`)).toBe(`a${"𠮷".repeat(29)}_20270107.pdf`);
});
