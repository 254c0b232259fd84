import type { settings } from "@/db/schema";

export type Settings = Omit<typeof settings.$inferSelect, "id">;
