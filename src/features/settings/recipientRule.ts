import type { z } from "zod";

import { fieldRule, Refusal } from "@/components/common/fieldRules";
import type { Wording } from "@/i18n/wording";

const ADDRESS = /^[^\s@<>().]+(\.[^\s@<>().]+)*@([^\s@<>().]+\.)+[^\s@<>().]{2,}$/;

/** One or more addresses, typed or pasted from a mail app, stored as a comma-separated list. */
export function recipientRule({ t }: Wording): z.ZodType<string | null, string> {
  return fieldRule((typed) => {
    const addresses = typed
      .replace(/(?:"[^"]*"\s*|(?:^|[,;\s])[^<,;@]*)<([^>]*)>/g, " $1 ")
      .replace(/mailto:/gi, "")
      .split(/[\s,;]+/)
      .filter(Boolean);
    const address = addresses.find((entry) => !ADDRESS.test(entry));
    return address
      ? new Refusal(t("settings.badRecipient", { address }))
      : addresses.join(", ") || null;
  });
}
