import { z } from "zod";

import { fieldRule, Refusal } from "@/components/common/fieldRules";
import type { Settings } from "@/features/settings/types";
import type { Wording } from "@/i18n/wording";
import { LIMITS } from "@/lib/limits";

import { DEFAULT_SENSOR_ADDRESS } from "./address";

type Address = Pick<Settings, "sensorHost" | "sensorPort">;

export function addressRules({ t }: Wording): z.ZodType<Address, Record<keyof Address, string>> {
  return z.object({
    sensorHost: fieldRule((typed) => {
      const host = typed
        .trim()
        .toLowerCase()
        .replace(/^\w+:\/\/|\/$/g, "")
        .replaceAll(",", ".");
      if (host === "") return null;
      const isNumeric = /^[\d.]+$/.test(host);
      // A label printed as 192.168.004.001 would otherwise be read as octal.
      const parsed = isNumeric
        ? z.ipv4().safeParse(host.replace(/\b0+(?=\d)/g, ""))
        : z.hostname().safeParse(host);
      return (
        parsed.data ?? new Refusal(t("sensor.badHost", { example: DEFAULT_SENSOR_ADDRESS.host }))
      );
    }),
    sensorPort: fieldRule((typed) => {
      if (typed.trim() === "") return null;
      const port = /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;
      return port >= LIMITS.port.min && port <= LIMITS.port.max
        ? port
        : new Refusal(t("sensor.badPort"));
    }),
  });
}
