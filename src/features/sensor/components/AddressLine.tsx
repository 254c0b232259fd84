import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Field } from "@/components/common/Field";
import { FormSheet } from "@/components/common/FormSheet";
import { Line } from "@/components/common/Line";
import { useSettings, useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useWording } from "@/i18n/wording";

import { DEFAULT_SENSOR_ADDRESS, sensorAddress } from "../address";
import { addressRules } from "../addressRules";

function AddressSheet({ onClose }: { onClose(): void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { sensorHost, sensorPort } = useSettings();
  const { change } = useSettingsStore();
  const form = useForm({
    resolver: zodResolver(addressRules(wording)),
    defaultValues: { sensorHost: sensorHost ?? "", sensorPort: String(sensorPort ?? "") },
  });

  return (
    <FormSheet title={t("sensor.address")} form={form} onSave={change} onClose={onClose}>
      {(save) => (
        <>
          <Field
            control={form.control}
            name="sensorHost"
            label={t("sensor.host")}
            hint={t("sensor.addressHint", { value: DEFAULT_SENSOR_ADDRESS.host })}
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Field
            control={form.control}
            name="sensorPort"
            label={t("sensor.port")}
            hint={t("sensor.addressHint", { value: String(DEFAULT_SENSOR_ADDRESS.port) })}
            keyboardType="number-pad"
            onSubmitEditing={save}
          />
        </>
      )}
    </FormSheet>
  );
}

export function AddressLine(): ReactElement {
  const { t } = useWording();
  const settings = useSettings();
  const [editing, setEditing] = useState(false);
  const { host, port } = sensorAddress(settings);
  const isDefault = settings.sensorHost === null && settings.sensorPort === null;
  return (
    <>
      <Line
        label={t("sensor.address")}
        value={isDefault ? t("sensor.defaultAddress") : `${host}:${port}`}
        onPress={() => setEditing(true)}
      />
      {editing && <AddressSheet onClose={() => setEditing(false)} />}
    </>
  );
}
