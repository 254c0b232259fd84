import { calendarDayRule } from "@/features/jobs/calendarDayRule";

import { outcome, wordingFor } from "../../support/wording";

const rule = calendarDayRule(wordingFor(), "2027-01-07");

test.each([
  ["2026-03-25", "2026-03-25"],
  [" 2026/3/25 ", "2026-03-25"],
  ["20260325", "2026-03-25"],
  ["3/25/2026", "2026-03-25"],
  ["25/3/2026", "2026-03-25"],
  ["4. 3. 2026", "2026-03-04"],
  ["5/5/2026", "2026-05-05"],
  ["2027-01-07", "2027-01-07"],
  [" ", null],
  ["3/4/2026", "This could mean Mar 4, 2026 or Apr 3, 2026. Type it as year-month-day."],
  ["2027-01-08", "This date is in the future."],
  ["2026-02-30", "Enter a real date as year-month-day, such as 2027-01-07."],
  ["25/3/26", "Enter a real date as year-month-day, such as 2027-01-07."],
])("the date %j gives %j", (typed, expected) => {
  expect(outcome(rule, typed)).toBe(expected);
});
