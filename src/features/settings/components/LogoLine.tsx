import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Image, View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Line } from "@/components/common/Line";
import { Icon } from "@/components/ui/icon";
import { useWording } from "@/i18n/wording";
import { PALETTE } from "@/lib/theme";
import { useServices } from "@/services/context";

import { useSettings } from "../hooks/useSettings";
import type { SettingsGroupProps } from "../types";

/** On white, as it will be on paper. */
const THUMBNAIL = { width: 108, height: 36, borderRadius: 4, backgroundColor: PALETTE.day.panel };

export function LogoLine({ onChange }: SettingsGroupProps): ReactElement {
  const { t } = useWording();
  const { logoPicker } = useServices();
  const { companyLogo } = useSettings();
  const picking = useMutation({
    mutationFn: () => logoPicker.pick(),
    onSuccess: (picked) => picked && onChange({ companyLogo: picked }),
  });

  return (
    <>
      <Line
        label={t("settings.logo")}
        value={companyLogo ? undefined : t("common.notSet")}
        end={
          companyLogo ? (
            <Image
              aria-hidden
              source={{ uri: companyLogo }}
              resizeMode="contain"
              style={THUMBNAIL}
            />
          ) : undefined
        }
        onPress={() => picking.mutate()}
      />
      {picking.isError && (
        <View className="px-4 pt-3">
          <Banner tone="fault" title={t("settings.badLogo")} hint={t("settings.badLogoHint")} />
        </View>
      )}
      {companyLogo !== null && (
        <Line
          label={t("settings.removeLogo")}
          end={<Icon name="x" />}
          onPress={() => onChange({ companyLogo: null })}
        />
      )}
    </>
  );
}
