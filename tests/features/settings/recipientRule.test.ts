import { recipientRule } from "@/features/settings/recipientRule";

import { outcome, wordingFor } from "../../support/wording";

const BOTH = "a@example.com, b+site@example.org";

test.each([
  [" a@example.com;b+site@example.org, ", BOTH],
  ["a@example.com\r\nb+site@example.org", BOTH],
  ['"Office, north" <a@example.com>, Site hut <b+site@example.org>', BOTH],
  ["a@example.com, Site hut <b+site@example.org>", BOTH],
  ["mailto:a@example.com", "a@example.com"],
  ["", null],
  ["a@example", "“a@example” is not a valid e-mail address."],
  ["a@example.com, b@@example.org", "“b@@example.org” is not a valid e-mail address."],
])("the recipient %j gives %j", (typed, expected) => {
  expect(outcome(recipientRule(wordingFor()), typed)).toBe(expected);
});
