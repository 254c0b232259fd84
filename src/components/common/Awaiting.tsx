import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/button";
import { useColors } from "@/components/ui/stage";
import { useWording } from "@/i18n/wording";

import { Page } from "./Page";
import { Placard } from "./Placard";

/** Stands in for stored data that is still loading, failed to load, or is no longer there. */
export function Awaiting({ queries }: { queries: UseQueryResult[] }): ReactElement {
  const { t } = useWording();
  const colors = useColors();

  if (queries.some((query) => query.isError)) {
    return (
      <Placard
        picture="alert-triangle"
        title={t("common.loadFailed")}
        hint={t("common.loadFailedHint")}
      >
        <Button
          look="next"
          label={t("common.retry")}
          onPress={() => queries.forEach((query) => void query.refetch())}
        />
      </Placard>
    );
  }
  if (queries.some((query) => query.data === null))
    return <Placard picture="trash-2" title={t("common.gone")} />;
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={colors.inkSoft} aria-label={t("common.loading")} />
    </View>
  );
}

export function AwaitingPage({ queries }: { queries: UseQueryResult[] }): ReactElement {
  return (
    <Page scrolls title="">
      <Awaiting queries={queries} />
    </Page>
  );
}
