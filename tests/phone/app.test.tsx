import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { PALETTE } from "@/lib/theme";

import { createJob, field, fill, launch, launchAndRecord, pressBack, rest, tap } from "./phone";

test("a pile is recorded, edited and reported", async () => {
  const app = await launchAndRecord();
  expect(screen.getByTestId("live-torque")).toHaveTextContent("3,835");

  await tap(screen.getByTestId("depth-keypad"));
  for (const key of ["1", "2"]) await tap(key);
  expect(field("Depth")).toHaveDisplayValue("12");
  await tap("Save depth");
  expect(screen.getByTestId("live-depth")).toHaveTextContent("12");

  await tap("STOP");
  await app.turn(1);
  await tap("Finish pile");
  await tap(screen.getByTestId("pile-row"));
  expect(screen.getByTestId("pile-total")).toHaveTextContent("3");
  await tap(screen.getByRole("tab", { name: "Readings" }));

  await tap("Edit pile");
  await fill("Pile ID", "A-7");
  await tap("Save");
  expect(screen.getByRole("heading")).toHaveTextContent("A-7");

  await tap("Back");
  await tap("Generate report");
  await tap("Generate");
  await tap(screen.getByTestId("format-csv"));
  await tap("Generate");
  expect(app.shared.map((file) => file.kind)).toEqual(["pdf", "csv"]);
});

test("a choice in a picker changes the theme, inside a sheet too", async () => {
  await launch();
  await tap("Settings");
  if (Platform.OS === "ios") {
    await tap(/^Appearance/);
    fireEvent(field("Appearance"), "change", { nativeEvent: { newIndex: 2 } });
    // The wheel stays where it was spun while the choice is saved.
    expect(field("Appearance")).toHaveProp("selectedIndex", 2);
  } else fireEvent(field("Appearance"), "select", { nativeEvent: { position: 2 } });
  await rest();
  expect(screen.getByText(Platform.OS === "ios" ? "Appearance" : "Settings")).toHaveStyle({
    color: PALETTE.night.ink,
  });
});

test("a sheet hides the screen from screen readers, and leaves drags to its scroll view", async () => {
  await launch();
  await tap("Settings");
  await tap(/^Privacy/);
  expect(screen.queryByText("Settings")).toBeNull();
  const [hiddenFromTalkBack] = screen.UNSAFE_getAllByProps({
    importantForAccessibility: "no-hide-descendants",
  });
  expect(within(hiddenFromTalkBack).getByText("Settings", { hidden: true })).toBeOnTheScreen();
  const [dialog] = screen.UNSAFE_getAllByProps({ role: "dialog" });
  expect(dialog.props.onStartShouldSetResponder).toBeUndefined();
  await tap("Close");
  expect(screen.getByText("Settings")).toBeOnTheScreen();
});

test("deleting a job asks first, then confirms", async () => {
  await launch();
  await createJob();
  await tap("Delete job");
  await tap("Delete");
  expect(screen.getByText("Job deleted")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    const question = () => screen.queryByText("Discard your changes?");

    test("asks before it drops a form's edit", async () => {
      await launch();
      await tap("New job");
      await fill("Job name", "Alder");
      await pressBack();
      expect(question()).toBeOnTheScreen();
      await pressBack();
      expect(question()).toBeNull();
      expect(field("Job name")).toHaveDisplayValue("Alder");
      await pressBack();
      await tap("Discard");
      expect(screen.queryByLabelText("Job name")).toBeNull();
    });

    test("closes a clean sheet, and asks over a dirty one", async () => {
      await launch();
      await tap("Settings");
      await tap(/^Company name/);
      await pressBack();
      expect(screen.queryByLabelText("Company name")).toBeNull();

      await tap(/^Company name/);
      await fill("Company name", "Northbank");
      await pressBack();
      expect(question()).toBeOnTheScreen();
      await pressBack();
      expect(question()).toBeNull();
      expect(field("Company name")).toHaveDisplayValue("Northbank");
    });

    test("leaves a pile recording", async () => {
      const app = await launchAndRecord();
      await tap(screen.getByTestId("depth-keypad"));
      for (let presses = 0; presses < 3; presses += 1) await pressBack();
      expect(screen.getByTestId("job-row")).toBeOnTheScreen();
      await app.turn(2);
      await tap(screen.getByTestId("recording-bar"));
      expect(screen.getByTestId("live-total")).toHaveTextContent("5");
    });

    test("does not answer the question after a crash", async () => {
      const app = await launchAndRecord();
      await app.kill();
      screen.unmount();
      await launch(app.handset);
      await pressBack();
      await tap("Resume");
      expect(screen.getByTestId("live-total")).toBeOnTheScreen();
    });
  });
}
