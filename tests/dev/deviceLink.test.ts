import { createFakeLink } from "../../dev/standIns/deviceLink";

function listen() {
  const { link, farEnd } = createFakeLink();
  const events: (number | "end")[] = [];
  link.onMessage((bytes) => events.push(...bytes));
  link.onEnd(() => events.push("end"));
  const dial = async () => link.connect({ host: "simulator", port: 1 });
  return { link, farEnd, events, dial };
}

afterEach(() => jest.restoreAllMocks());

test("bytes arrive at once, and those sent between connections wait 2 s for the next", async () => {
  const now = jest.spyOn(performance, "now").mockReturnValue(0);
  const { farEnd, events, dial } = listen();
  await dial();
  farEnd.write(Uint8Array.of(1));
  farEnd.hangUp();
  farEnd.write(Uint8Array.of(2));
  now.mockReturnValue(1500);
  farEnd.write(Uint8Array.of(3));
  expect(events).toEqual([1, "end"]);
  now.mockReturnValue(2500);
  await dial();
  expect(events).toEqual([1, "end", 3]);
});

test("a refused attempt ends once, and a closed one never does", async () => {
  const { link, farEnd, events, dial } = listen();
  farEnd.refuse(true);
  await dial();
  farEnd.hangUp();
  const abandoned = dial();
  link.close();
  await abandoned;
  expect(events).toEqual(["end"]);
});
