export function ReportOptionsScreen(): null {
  return null;
}
