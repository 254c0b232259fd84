import { range } from "d3-array";

import { flagsOf } from "../../support/figures";
import { openTcpSite, type TcpSite } from "../../support/tcpSite";

let site: TcpSite;
beforeEach(async () => void (site = await openTcpSite({ leadInMs: 0 })));
afterEach(() => site.close());

async function countTo(from: number, to: number, torque = 5200) {
  for (const rotations of range(from, to + 1)) await site.send({ rotations, torque, rpm: 12 });
}

test("opening the live view shows the sensor's torque, angle and RPM within 1 s", async () => {
  site.sensor.hold();
  await site.run(500);
  const first = site.sensor.store.getState().latest!.message;
  await site.run(500);
  const { status, latest } = site.sensor.store.getState();

  expect(status).toBe("connected");
  expect(latest!.message).toEqual(site.server.simulator.reading());
  expect(latest!.message.torque).toBeGreaterThan(first.torque);
  expect(site.handset.count("readings")).toBe(0);
});

test("START at 10 and STOP at 35 is a total of 25", async () => {
  site.begin();
  await countTo(10, 10);
  site.press("start");
  await countTo(11, 35);
  site.press("stop");
  expect((await site.stored()).pile.totalRotations).toBe(25);
});

test("windows of 10 to 20 and 40 to 55 total 25, without the readings between them", async () => {
  site.begin();
  await countTo(10, 10);
  site.press("start");
  await countTo(11, 20);
  site.press("stop");
  await countTo(21, 40, 900);
  site.press("start");
  await countTo(41, 55);
  site.press("stop");

  expect((await site.finish()).summary).toMatchObject({
    totalRotations: 25,
    averageTorqueNm: 5200,
  });
  const outside = (await site.rows()).filter((row) => row.windowIndex === null);
  expect(outside.map((row) => row.rotationCount)).toEqual([10, ...range(21, 41)]);
});

test("a sensor stopped for 4 s is a lost connection that keeps its readings and resumes", async () => {
  site.begin();
  await site.run(2000);
  site.press("start");
  await site.server.refuse(true);
  await site.run(4000);
  expect(site.status()).toBe("lost");
  expect(await site.rows()).toHaveLength(20);

  await site.server.refuse(false);
  await site.run(2000);
  expect(site.status()).toBe("connected");
  expect((await site.rows()).length).toBeGreaterThan(30);
  expect(flagsOf(await site.finish())).toEqual(["signalGap"]);
});

test("a sensor that goes silent without closing is redialled, with the window still open", async () => {
  site.begin();
  await site.run(1000);
  site.press("start");
  site.server.goSilent(8000);
  await site.run(3000);
  expect([site.status(), site.tap.dials]).toEqual(["lost", 1]);
  await site.run(6000);

  expect([site.status(), site.tap.dials, site.server.openSockets()]).toEqual(["connected", 2, 1]);
  expect(await site.rows()).toHaveLength(20);
  expect((await site.stored()).windows).toMatchObject([{ stopCount: null }]);
});

test("100 losses and reconnections never open two sockets or double a reading", async () => {
  site.begin();
  for (const cycle of range(100)) {
    await countTo(cycle * 2, cycle * 2 + 1);
    expect(site.server.openSockets()).toBe(1);
    if (cycle % 2 === 0) site.server.hangUp();
    await site.run(cycle % 2 === 0 ? 1000 : 8000, false);
  }
  expect(site.tap).toMatchObject({ dials: 101, mostOpen: 1 });
  expect((await site.rows()).map((row) => row.rotationCount)).toEqual(range(200));
});
