import * as fc from "fast-check";

import { checkMessage } from "@/features/sensor/message";

import { IDLE_MESSAGE, wire } from "../../support/scriptedLink";

test.each([
  { torque: 0 },
  { torque: 200_000 },
  { angle: -90 },
  { angle: 90 },
  { rpm: 200 },
  { rotations: 35.25 },
  { model: "spool" },
])("a message with %j is valid", (fields) => {
  expect(checkMessage(wire(fields))).toEqual({ ...IDLE_MESSAGE, ...fields });
});

test.each([
  { torque: -0.1 },
  { torque: 200_000.1 },
  { angle: -90.1 },
  { angle: 90.1 },
  { rpm: -1 },
  { rpm: 200.1 },
  { rotations: -0.1 },
  { torque: "5200" },
  { torque: null },
  { rpm: true },
  { angle: [1] },
  { ts: "1718000000000" },
  { serial: 42 },
  { model: "Hub" },
  { type: "status" },
])("a message with %j is refused", (fields) => {
  expect(checkMessage(wire(fields))).toBeNull();
});

test.each(Object.keys(IDLE_MESSAGE))("a message without %s is refused", (field) => {
  expect(checkMessage(wire({ [field]: undefined }))).toBeNull();
});

test.each(["ts", "torque", "rotations"])("an infinite %s is refused", (field) => {
  expect(checkMessage(wire({ [field]: 777 }).replace("777", "1e999"))).toBeNull();
});

test("extra fields are ignored", () => {
  expect(checkMessage(wire({ battery: { volts: 3.7 } }))).toEqual(IDLE_MESSAGE);
});

test("any JSON value in a measurement passes exactly when it is a number in range", () => {
  const ranges = fc.constantFrom<[string, number, number]>(
    ["torque", 0, 200_000],
    ["angle", -90, 90],
    ["rpm", 0, 200],
  );
  const values = fc.oneof(fc.jsonValue(), fc.double(), fc.integer({ min: -300, max: 300 }));
  fc.assert(
    fc.property(ranges, values, ([field, min, max], value) => {
      const valid = typeof value === "number" && value >= min && value <= max;
      expect(checkMessage(wire({ [field]: value })) !== null).toBe(valid);
    }),
    { seed: 11, numRuns: 2000 },
  );
});
