import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

export function Panel({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={twMerge("rounded-lg border border-rule bg-panel px-3.5 py-3", className)}
      {...props}
    />
  );
}
