import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";

import { Page } from "@/components/common/Page";
import type { Job } from "@/features/jobs/types";
import type { ListedPile } from "@/features/piles/types";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useWording } from "@/i18n/wording";
import { useServices } from "@/services/context";

import { usePileChoice } from "../hooks/usePileChoice";
import { paperFor } from "../pdf/paper";
import { reportable } from "../selection";
import type { ReportContent, ReportOrder } from "../types";
import { ContentOptions } from "./ContentOptions";
import { PileScope } from "./PileScope";
import { PileTick } from "./PileTick";
import { ReportActions } from "./ReportActions";

type Props = { job: Job; piles: readonly ListedPile[] };

export function ReportOptions({ job, piles }: Props): ReactElement {
  const wording = useWording();
  const company = useSettings();
  const { phone } = useServices();
  const [content, setContent] = useState<ReportContent>({
    format: "pdf",
    withReadings: true,
    sheet: "readings",
  });
  const completed = useMemo(() => reportable(job, piles), [job, piles]);
  const choice = usePileChoice(completed);
  const { chosen } = choice;
  const order = useMemo((): ReportOrder => {
    const pileIds = chosen.map(({ pile }) => pile.id);
    return { content, job, pileIds, company, wording, paper: paperFor(phone.locales()) };
  }, [content, job, chosen, company, wording, phone]);

  return (
    <Page
      title={wording.t("reports.title")}
      subtitle={job.name}
      footer={<ReportActions order={order} chosen={chosen} />}
    >
      <FlashList
        data={choice.scope === "all" ? [] : completed}
        keyExtractor={({ pile }) => pile.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <ContentOptions content={content} onChange={setContent} />
            <PileScope piles={piles} choice={choice} />
          </>
        }
        renderItem={({ item }) => (
          <PileTick
            row={item}
            ticked={chosen.includes(item)}
            onPress={() => choice.toggle(item.pile.id)}
          />
        )}
      />
    </Page>
  );
}
