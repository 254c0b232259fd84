import { range } from "d3-array";
import * as fc from "fast-check";

import { createFramer } from "@/features/sensor/framer";
import { scanObject } from "@/features/sensor/objectScanner";

import { wire } from "../../support/scriptedLink";

function openFramer() {
  const seen = { ts: [] as number[], serials: [] as string[], drops: 0, mostBuffered: 0 };
  const framer = createFramer(
    ({ ts, serial }) => void (seen.ts.push(ts), seen.serials.push(serial)),
    () => (seen.drops += 1),
  );
  function push(chunk: string | Uint8Array) {
    framer.push(Buffer.from(chunk));
    seen.mostBuffered = Math.max(seen.mostBuffered, framer.bufferedBytes());
  }
  return { ...framer, push, seen };
}

function frame(...chunks: (string | Uint8Array)[]) {
  const framer = openFramer();
  chunks.forEach(framer.push);
  framer.settle();
  return framer.seen;
}

const [ONE, TWO] = [wire({ ts: 1 }), wire({ ts: 2 })];
const NESTED = wire({ serial: 'H{"}\\é', extra: { cells: [{ volts: 3.7 }, []], on: true } });

describe.each(["\n", "\r\n", ""])("with %j between messages", (between) => {
  test("two messages with an accented serial survive a split at every byte", () => {
    const bytes = Buffer.from((wire({ serial: "HX-é" }) + between).repeat(2));
    for (const at of range(bytes.length)) {
      expect(frame(bytes.subarray(0, at), bytes.subarray(at))).toMatchObject({
        serials: ["HX-é", "HX-é"],
        drops: 0,
      });
    }
  });

  test.each([
    ["a plain message", wire()],
    ["a message with nested fields", NESTED],
  ])("%s cut off at any byte is one drop and costs no other", (_, message) => {
    const bytes = Buffer.from(message);
    for (const at of range(1, bytes.length)) {
      const cut = bytes.subarray(0, at);
      const expected = { cut: String(cut), ts: [1, 2], drops: 1 };
      expect({ ...expected, ...frame(cut, between, ONE, between, TWO) }).toMatchObject(expected);
      expect({ ...expected, ...frame(ONE, cut, between, TWO, between) }).toMatchObject(expected);
    }
  });

  test("a message that lost its start at any byte is one drop and costs no other", () => {
    for (const at of range(1, ONE.length)) {
      expect(frame(ONE.slice(at), between, TWO)).toMatchObject({ ts: [2], drops: 1 });
    }
  });

  test("each of several bad messages in a row is counted", () => {
    const bad = [wire({ rpm: 201 }), '{"type":"reading","tor', wire({ torque: "1" }), "{}"];
    expect(frame([...bad, ONE].join(between))).toMatchObject({ ts: [1], drops: 4 });
  });
});

test("braces and quotes in a string, nested fields and indentation are all one message", () => {
  const indented = JSON.stringify(JSON.parse(NESTED), null, 2);
  expect(frame(NESTED, indented)).toMatchObject({ serials: ['H{"}\\é', 'H{"}\\é'], drops: 0 });
});

test("a message is delivered with its closing brace, without waiting for more", () => {
  const framer = openFramer();
  framer.push(`{"type":"reading","tor${ONE}`);
  expect(framer.seen).toMatchObject({ ts: [1], drops: 1 });
});

test("a frame of 4 KB is kept, and a longer one is one drop", () => {
  const ofSize = (bytes: number) => wire({ pad: "x".repeat(bytes - wire({ pad: "" }).length) });
  expect(frame(ofSize(4096), ONE)).toMatchObject({ ts: [0, 1], drops: 0 });
  expect(frame(ofSize(4097), ONE)).toMatchObject({ ts: [1], drops: 1 });
  expect(frame(ofSize(50_000), ONE)).toMatchObject({ ts: [1], drops: 1 });
});

test("the end of one connection never joins the start of the next", () => {
  const framer = openFramer();
  framer.push(ONE.slice(0, 60));
  framer.end();
  expect([framer.seen.drops, framer.bufferedBytes()]).toEqual([1, 0]);
  framer.push(ONE.slice(60) + TWO);
  expect(framer.seen).toMatchObject({ ts: [2], drops: 2 });
});

describe("in any garbage", () => {
  const scrap = fc.oneof(
    fc.uint8Array({ maxLength: 30 }),
    fc.string({ unit: fc.constantFrom(...'{}[]":,\\ \n1a', '{"a":', '{"a":['), maxLength: 40 }),
    fc.nat(NESTED.length - 1).map((at) => NESTED.slice(0, at)),
    fc.json({ maxDepth: 3 }),
  );
  const garbage = fc
    .array(scrap, { maxLength: 4 })
    .map((scraps) => Buffer.concat(scraps.map((bytes) => Buffer.from(bytes))));

  // A comma or a closing bracket straight after a message can make it a field of what came before.
  test.each(["\n", "{", "\0"])(
    "every good message followed by %j is kept, once and in order",
    (end) => {
      const heaps = fc.array(garbage, { minLength: 1, maxLength: 4 });
      fc.assert(
        fc.property(heaps, fc.integer({ min: 1, max: 300 }), (before, chunkSize) => {
          const stream = Buffer.concat(
            before.flatMap((heap, index) => [heap, Buffer.from(wire({ ts: index + 1 }) + end)]),
          );
          const starts = range(0, stream.length, chunkSize);
          const seen = frame(...starts.map((at) => stream.subarray(at, at + chunkSize)));
          // Garbage can complete a cut-off message by chance. Those have a time of 0.
          expect(seen.ts.filter(Boolean)).toEqual(range(1, before.length + 1));
        }),
        { seed: 12, numRuns: 1500 },
      );
    },
  );

  const FLOODS = ["{", "[", '"', "x", " ", '{"', '{"a":', '{"a":[', '{\\"', '{":', '{"":"', "{}"];

  test.each(FLOODS)("a flood of %j is never buffered past 4 KB", (unit) => {
    const chunks = Array(40).fill(unit.repeat(250 / unit.length));
    const seen = frame('{"', ...chunks, ONE);
    expect(seen.mostBuffered).toBeLessThanOrEqual(4096);
    expect(seen.ts).toEqual([1]);
  });

  // The framer tries again from each brace, so this count bounds its work.
  test.each(FLOODS)("no byte in a flood of %j is scanned over 70 times", (unit) => {
    const bytes = Buffer.from(unit.repeat(2000 / unit.length));
    const scans = new Uint16Array(bytes.length);
    for (const from of range(bytes.length).filter((at) => bytes[at] === 0x7b)) {
      const scanner = scanObject();
      for (let at = from; at < bytes.length && scanner.feed(bytes[at]) === "open"; at += 1) {
        scans[at] += 1;
      }
    }
    expect(Math.max(...scans)).toBeLessThanOrEqual(70);
  });
});
