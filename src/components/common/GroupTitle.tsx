import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";

import { Text } from "@/components/ui/text";

export function GroupTitle({
  text,
  className,
}: {
  text: string;
  className?: string;
}): ReactElement {
  return (
    <Text
      variant="stencil"
      role="heading"
      aria-level={2}
      className={twMerge("px-4 pb-1 pt-6", className)}
    >
      {text}
    </Text>
  );
}
