import fs from "node:fs";
import path from "node:path";

import { MIGRATIONS } from "@/db/migrations";

import { dump, newPhone } from "../features/backup/phone";
import { openSqlite } from "../support/sqlite";

const fixture = (version, name) =>
  Uint8Array.from(fs.readFileSync(path.join(__dirname, "../fixtures", `v${version}`, name)));

async function expectTheMorning(phone) {
  expect(phone.settings.store.getState().companyName).toBe("Groundline Piling");
  expect((await dump(phone.db)).readings).toHaveLength(168);
  expect(await phone.pile("P-1")).toMatchObject({
    pile: { depthM: 3, latitude: 45.5019, timeZone: "America/Toronto" },
    windows: [
      { startCount: 1, stopCount: 5 },
      { startCount: 6, stopCount: 14 },
    ],
    events: [{ kind: "extension" }],
    summary: {
      totalRotations: 12,
      finalTorqueNm: 5200,
      depthRows: [{ averageNm: 2000.5 }, { averageNm: 4000 }, { averageNm: 5200 }],
      flags: [],
    },
  });
  expect(await phone.pile("P-2")).toMatchObject({
    pile: { depthM: 1.25, notes: "Rock.", droppedCount: 3 },
    summary: {
      flags: [{ code: "stoppedWithoutSignal" }, { code: "refusal" }, { code: "depthEdited" }],
    },
  });
  expect((await phone.pile("P-3")).summary).toMatchObject({
    totalRotations: 2,
    flags: [{ code: "interrupted" }],
  });
}

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  "what schema version %i wrote",
  (version) => {
    test("its database opens whole, with the pile that was recording", async () => {
      const written = await dump((await openSqlite(fixture(version, "pilewright.db"))).connection);
      const phone = await newPhone(fixture(version, "pilewright.db"));
      expect(await dump(phone.db)).toMatchObject(written);
      expect(await phone.db.query("PRAGMA integrity_check", [])).toEqual([["ok"]]);

      await phone.recorder.findStranded();
      await phone.recorder.finishStranded();
      await expectTheMorning(phone);
    });

    test("its backup restores whole", async () => {
      const phone = await newPhone();
      await phone.restore(fixture(version, "backup.pilewright"));
      await expectTheMorning(phone);
    });

    test("its backup adds nothing to its database", async () => {
      const phone = await newPhone(fixture(version, "pilewright.db"));
      const before = await dump(phone.db);
      await phone.restore(fixture(version, "backup.pilewright"));
      expect(await dump(phone.db)).toEqual(before);
    });
  },
);
