import type { ReactElement } from "react";

import { CreateLine } from "./CreateLine";
import { RestoreLine } from "./RestoreLine";

export function BackupLines(): ReactElement {
  return (
    <>
      <CreateLine />
      <RestoreLine />
    </>
  );
}
