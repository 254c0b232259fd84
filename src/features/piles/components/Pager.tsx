import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Input } from "@/components/ui/input";
import { useWording } from "@/i18n/wording";

type Props = { page: number; pageCount: number; onChange(page: number): void };

/** Pages count from 0 here and from 1 on screen. Typing a number reaches any minute of a long pile. */
export function Pager({ page, pageCount, onChange }: Props): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState<string | null>(null);
  const last = pageCount - 1;

  function turnTo(next: number): void {
    setTyped(null);
    onChange(Math.min(last, next));
  }

  return (
    <View className="w-full max-w-[420px] flex-row items-center self-center">
      <Button
        iconOnly
        look="bare"
        icon="chevrons-left"
        label={t("piles.firstPage")}
        disabled={page === 0}
        onPress={() => turnTo(0)}
      />
      <Button
        iconOnly
        look="bare"
        icon="chevron-left"
        label={t("piles.previousPage")}
        disabled={page === 0}
        onPress={() => turnTo(page - 1)}
      />
      <View className="flex-1">
        <Input
          aria-label={t("piles.page")}
          keyboardType="number-pad"
          selectTextOnFocus
          className="text-right font-digits-strong"
          unit={`/ ${pageCount}`}
          value={typed ?? String(page + 1)}
          onChangeText={(text) =>
            /^[1-9]\d*$/.test(text) ? turnTo(Number(text) - 1) : setTyped("")
          }
          onBlur={() => setTyped(null)}
        />
      </View>
      <Button
        iconOnly
        look="bare"
        icon="chevron-right"
        label={t("piles.nextPage")}
        disabled={page === last}
        onPress={() => turnTo(page + 1)}
      />
      <Button
        iconOnly
        look="bare"
        icon="chevrons-right"
        label={t("piles.lastPage")}
        disabled={page === last}
        onPress={() => turnTo(last)}
      />
    </View>
  );
}
