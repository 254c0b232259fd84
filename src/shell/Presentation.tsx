import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";

import { Stage } from "@/components/ui/stage";
import type { Settings } from "@/features/settings/types";
import { i18n } from "@/i18n";
import { WordingProvider } from "@/i18n/wording";
import { createFormats } from "@/lib/formats";
import { resolveLocale } from "@/lib/locale";
import { useServices } from "@/services/context";

const NATIVE_SCHEMES = { system: "system", day: "light", night: "dark" } as const;

/** Applies the language, units and appearance, at once and to everything inside. */
export function Presentation({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}): ReactElement {
  const { appearance, torqueUnit, depthUnit } = settings;
  const { phone } = useServices();

  // Android changes its language without restarting the app.
  const [phoneLocales, setPhoneLocales] = useState(() => phone.locales());
  useEffect(() => phone.onActiveChange(() => setPhoneLocales(phone.locales())), [phone]);
  const { language, locale } = resolveLocale(settings.language, phoneLocales);
  const { t } = useTranslation("translation", { i18n, lng: language });
  const wording = useMemo(
    () => ({ language, t, formats: createFormats(locale, { torqueUnit, depthUnit }) }),
    [language, t, locale, torqueUnit, depthUnit],
  );

  // The keyboard and the system's own dialogs follow this.
  useEffect(() => colorScheme.set(NATIVE_SCHEMES[appearance]), [appearance]);
  const systemScheme = useColorScheme() === "dark" ? "night" : "day";
  const scheme = appearance === "system" ? systemScheme : appearance;

  return (
    <WordingProvider value={wording}>
      <StatusBar style={scheme === "night" ? "light" : "dark"} />
      <Stage scheme={scheme}>{children}</Stage>
    </WordingProvider>
  );
}
