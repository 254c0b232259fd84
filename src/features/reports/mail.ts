import type { MailDraft } from "@/services/types";

import type { Report, ReportOrder } from "./types";

/** Many mail servers turn away a larger attachment. */
export const MAIL_WARNING_BYTES = 20_000_000;

const oneLine = (text: string): string => text.replace(/\s+/g, " ");

export function mailDraft(
  { job, company, wording: { t } }: ReportOrder,
  { file, tally }: Report,
  defaultRecipient: string | null,
): MailDraft {
  const name = oneLine([job.name, job.jobNumber].filter(Boolean).join(" · "));
  return {
    recipients: defaultRecipient?.split(/[\s,]+/).filter(Boolean) ?? [],
    subject: t("reports.mailSubject", { name }),
    body: [t("reports.mailBody", { name }), `${tally}.`, company.companyName]
      .filter(Boolean)
      .join("\n\n"),
    file,
  };
}
