import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SwipeListView } from "react-native-swipe-list-view";

import { Placard } from "@/components/common/Placard";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Input } from "@/components/ui/input";
import { useWording } from "@/i18n/wording";

import { searchJobs } from "../search";
import type { Job, ListedJob } from "../types";
import { JobRow } from "./JobRow";

const DELETE_WIDTH = 128;

type Props = { jobs: readonly ListedJob[]; onOpen(job: Job): void; onDelete(job: Job): void };

export function JobList({ jobs, onOpen, onDelete }: Props): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState("");
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // With a mouse, the release that ends a swipe also presses the row.
  const [dragging, setDragging] = useState(false);

  return (
    <>
      <View className="px-4 pb-2">
        <Input
          aria-label={t("jobs.search")}
          placeholder={t("jobs.search")}
          returnKeyType="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          leading={<Icon name="search" ink="inkSoft" />}
          trailing={
            typed !== "" && (
              <Button
                iconOnly
                look="bare"
                icon="x"
                className="-mr-3"
                label={t("jobs.clearSearch")}
                onPress={() => setTyped("")}
              />
            )
          }
        />
      </View>
      <SwipeListView
        data={searchJobs(jobs, typed)}
        keyExtractor={(job) => job.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        disableRightSwipe
        closeOnRowPress={false}
        closeOnRowBeginSwipe
        recalculateHiddenLayout
        useNativeDriver={false}
        directionalDistanceChangeThreshold={12}
        rightOpenValue={-DELETE_WIDTH}
        stopRightSwipe={-DELETE_WIDTH}
        swipeGestureBegan={(id) => {
          setSwipedId(id);
          setDragging(true);
        }}
        swipeGestureEnded={() => requestAnimationFrame(() => setDragging(false))}
        onRowDidClose={(id) => setSwipedId((open) => (open === id ? null : open))}
        renderItem={({ item }, rows) => (
          <JobRow
            job={item}
            onOpen={() => {
              if (swipedId !== item.id) onOpen(item);
              else if (!dragging) rows[item.id]?.closeRow();
            }}
          />
        )}
        renderHiddenItem={({ item }, rows) => (
          <View className="flex-1 items-end">
            {swipedId === item.id && (
              <Button
                look="danger"
                icon="trash-2"
                label={t("common.delete")}
                className="flex-1 flex-col gap-1 rounded-none border-0"
                style={{ width: DELETE_WIDTH }}
                onPress={() => {
                  rows[item.id]?.closeRow();
                  setSwipedId(null);
                  onDelete(item);
                }}
              />
            )}
          </View>
        )}
        ListEmptyComponent={
          <Placard picture="search" title={t("jobs.noMatch")} hint={t("jobs.noMatchHint")} />
        }
      />
    </>
  );
}
