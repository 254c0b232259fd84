import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

// expo-location declares a service for tracking in the background, and has no option to drop it.
const REMOVED_SERVICE = {
  "android:name": "expo.modules.location.services.LocationTaskService",
  "tools:node": "remove",
};

/** The config is app.json. This adds the one thing that it cannot say. */
export default function withoutLocationService({ config }: ConfigContext): ExpoConfig {
  return withAndroidManifest(config as ExpoConfig, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $["android:name"] !== REMOVED_SERVICE["android:name"],
    );
    application.service = [...others, { $: REMOVED_SERVICE }];
    return mod;
  });
}
