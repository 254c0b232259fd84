export const backupKeys = { size: ["backup", "size"] };
