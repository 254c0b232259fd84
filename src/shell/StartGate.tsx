import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";

import { NewerDatabaseError } from "@/db/prepare";
import { firstRunSettings } from "@/features/settings/repositories/settingsRepository";
import { useServices } from "@/services/context";

import { FONTS } from "./fonts";
import { Presentation } from "./Presentation";
import { RunningApp } from "./RunningApp";
import { runtimeFor, type Runtime } from "./runtime";
import { Setback } from "./Setback";

/** Keeps the splash screen up until the fonts and the database are ready. */
export function StartGate(): ReactElement | null {
  const services = useServices();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [outcome, setOutcome] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);
  const [attempt, setAttempt] = useState(0);
  const isReady = outcome !== null && (fontsLoaded || fontError !== null);

  useEffect(() => {
    runtimeFor(services).then(
      (runtime) => setOutcome({ runtime }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [services, attempt]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if ("runtime" in outcome) return <RunningApp runtime={outcome.runtime} />;
  return (
    <Presentation settings={firstRunSettings(services.phone.locales())}>
      <Setback
        title="shell.openFailed"
        hint={
          outcome.error instanceof NewerDatabaseError
            ? "shell.newerDatabase"
            : "shell.openFailedHint"
        }
        error={outcome.error}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </Presentation>
  );
}
