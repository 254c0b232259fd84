import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import type { SavedFile, Services } from "@/services/types";
import { Pilewright } from "@/shell/Pilewright";

import { openHandset, type Handset } from "../support/handset";
import { scriptedLink, wire } from "../support/scriptedLink";

jest.useFakeTimers();

const user = userEvent.setup();
const laidOut = new WeakSet<object>();

/** Lets writes, queries and timers finish. The renderer lays nothing out, so all get one size. */
export async function rest() {
  for (let round = 0; round < 3; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
    const views = screen.UNSAFE_root.findAll(
      (node) => typeof node.type === "string" && node.props.onLayout && !laidOut.has(node),
    );
    for (const view of views) {
      laidOut.add(view);
      const layout = { x: 0, y: 0, width: 390, height: 844 };
      fireEvent(view, "layout", { nativeEvent: { layout } });
    }
  }
}

export const button = (name: string | RegExp) => screen.getByRole("button", { name });
export const field = (label: string) => screen.getByLabelText(label);

export async function tap(target: string | RegExp | ReturnType<typeof button>) {
  await user.press(
    typeof target === "string" || target instanceof RegExp ? button(target) : target,
  );
  await rest();
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(field(label), text);
  await rest();
}

export async function pressBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await rest();
}

/** Mounts the real root on a handset. Passing an earlier run's handset is a relaunch. */
export async function launch(earlier?: Handset) {
  const handset = earlier ?? (await openHandset());
  const { services, connection, kill } = handset.startProcess();
  const { link, far } = scriptedLink();
  const shared: SavedFile[] = [];
  const pending = {
    append: async () => undefined,
    keepAs: async (name, kind) => ({ uri: name, name, kind, sizeBytes: 1000 }),
    discard: async () => undefined,
  };
  const all = {
    ...services,
    phone: { ...services.phone, locales: () => [{ languageCode: "en", regionCode: "US" }] },
    openDatabase: async () => connection,
    deviceLink: link,
    network: { isOnline: () => true, onChange: () => () => undefined, noteSensorAnswered() {} },
    files: { startText: async () => pending },
    printer: { print: async () => pending },
    shareSheet: { share: async (file) => void shared.push(file) },
  } as Services;
  render(<Pilewright services={all} />);
  await rest();

  let beats = 0;
  /** Readings at 12 RPM, ten a second. */
  async function turn(turns: number, torque = 5200) {
    await act(async () => {
      for (const end = beats + turns * 50; beats < end;) {
        beats += 1;
        handset.wait(100);
        far.write(`${wire({ ts: handset.now(), torque, rpm: 12, rotations: beats / 50 })}\n`);
      }
    });
    await rest();
  }
  return { handset, shared, turn, kill };
}

export async function createJob() {
  await tap("New job");
  await fill("Job name", "Alder Street");
  await tap("Save");
}

/** A fresh install, taken to a pile that has counted three turns. */
export async function launchAndRecord() {
  const app = await launch();
  await createJob();
  await tap("New pile");
  await app.turn(0.1);
  await tap("START");
  await app.turn(3);
  return app;
}
