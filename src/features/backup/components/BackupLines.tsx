export function BackupLines(): null {
  return null;
}
