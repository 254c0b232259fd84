import type { settings } from "@/db/schema";

export type Settings = Omit<typeof settings.$inferSelect, "id">;

export type SettingsGroupProps = { onChange(change: Partial<Settings>): void };
