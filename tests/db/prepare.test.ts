import { freshDatabase } from "../support/sqlite";

test("readings are stored by their key, with no second index", async () => {
  const { db } = await freshDatabase();
  expect(await db.query("SELECT wr FROM pragma_table_list('readings')", [])).toEqual([[1]]);
});
