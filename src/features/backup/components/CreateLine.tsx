import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Line } from "@/components/common/Line";
import { Button } from "@/components/ui/button";
import { sizePhrase } from "@/i18n/sizePhrase";
import { useWording } from "@/i18n/wording";
import { useDatabase, useServices } from "@/services/context";
import type { SavedFile } from "@/services/types";

import { createBackup } from "../createBackup";
import { useLongWork } from "../hooks/useLongWork";
import { backupKeys } from "../queryKeys";
import { usedBytes } from "../repositories/tables";
import { FaultPrompt } from "./FaultPrompt";
import { ProgressPrompt } from "./ProgressPrompt";

export function CreateLine(): ReactElement {
  const db = useDatabase();
  const services = useServices();
  const wording = useWording();
  const { t } = wording;
  const size = useQuery({ queryKey: backupKeys.size, queryFn: () => usedBytes(db) });
  const sharing = useMutation({ mutationFn: (file: SavedFile) => services.shareSheet.share(file) });
  const work = useLongWork(async (onProgress) => {
    const file = await createBackup(db, services, onProgress);
    sharing.mutate(file);
    return file;
  });

  return (
    <>
      <Line
        label={t("backup.create")}
        value={size.isSuccess ? sizePhrase(wording, size.data) : undefined}
        disabled={work.isPending}
        onPress={() => work.mutate()}
      />
      {work.isSuccess && (
        // No phone says whether its share sheet was used or dismissed, so the file stays on offer.
        <View className="border-b border-rule px-4 py-3">
          <Banner
            tone={sharing.isError ? "fault" : "good"}
            role="status"
            title={t("backup.ready")}
            hint={t(sharing.isError ? "backup.shareFailed" : "backup.readyHint")}
            action={
              <Button
                icon="share"
                label={t("backup.share")}
                onPress={() => sharing.mutate(work.data)}
              />
            }
          />
        </View>
      )}
      {work.isPending && <ProgressPrompt title={t("backup.creating")} work={work} />}
      {work.fault && (
        <FaultPrompt
          title={t("backup.notCreated")}
          message={t("common.loadFailedHint")}
          fault={work.fault}
          onClose={work.reset}
        />
      )}
    </>
  );
}
