import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import { mailer } from "@/services/native/mailer";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const WORDS = { recipients: ["engineer@example.com"], subject: "Pile report", body: "P<1> & P2" };
const DRAFT = {
  ...WORDS,
  file: { uri: "file:///cache/job.pdf", name: "job.pdf", kind: "pdf", sizeBytes: 1 },
};

test.each(["sent", "cancelled"])(
  "a composer that answers '%s' has only been opened",
  async (status) => {
    isAvailableAsync.mockResolvedValue(true);
    composeAsync.mockResolvedValue({ status });
    expect(await mailer.compose(DRAFT)).toBe("opened");
    expect(composeAsync).toHaveBeenLastCalledWith({ ...WORDS, attachments: [DRAFT.file.uri] });
  },
);

test("a phone without a mail app or account is told apart from a fault", async () => {
  composeAsync.mockRejectedValue(new Error("Could not compose"));
  isAvailableAsync.mockResolvedValue(false);
  expect(await mailer.compose(DRAFT)).toBe("unavailable");
  isAvailableAsync.mockResolvedValue(true);
  await expect(mailer.compose(DRAFT)).rejects.toThrow("Could not compose");
});
