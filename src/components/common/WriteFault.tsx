import type { ReactElement } from "react";

import { useWording } from "@/i18n/wording";

import { Banner } from "./Banner";

export function WriteFault({ title }: { title?: string }): ReactElement {
  const { t } = useWording();
  return (
    <Banner tone="fault" title={title ?? t("common.saveFailed")} hint={t("common.storageHint")} />
  );
}
