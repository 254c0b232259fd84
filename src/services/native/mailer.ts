import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import type { Mailer } from "../types";

export const mailer: Mailer = {
  async compose({ recipients, subject, body, file }) {
    // False on Android without a mail app, and on iOS without an account in Apple Mail.
    if (!(await isAvailableAsync())) return "unavailable";
    // The status is ignored: Android answers "sent" after a cancel too.
    await composeAsync({ recipients, subject, body, attachments: [file.uri] });
    return "opened";
  },
};
