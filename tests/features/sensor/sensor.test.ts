import { wire } from "../../support/scriptedLink";
import { openSite } from "../../support/site";

async function watchedSensor() {
  const site = await openSite();
  const statuses = [site.status()];
  site.sensor.store.subscribe(({ status }) => status === statuses.at(-1) || statuses.push(status));
  const letGo = site.sensor.hold();
  function refuseFor(ms: number) {
    for (let left = ms; left > 0; left -= 100) {
      site.far().end();
      site.handset.wait(100);
    }
  }
  return { site, far: site.far(), wait: site.handset.wait, statuses, letGo, refuseFor };
}

test("an idle sensor that sends zeros is connected", async () => {
  const { site, statuses } = await watchedSensor();
  site.run(20_000);
  expect(statuses).toEqual(["disconnected", "connecting", "connected"]);
});

test("silence is a lost connection at 3 s, and the socket is given up at 8 s", async () => {
  const { site, far, wait } = await watchedSensor();
  site.send();
  wait(2900);
  expect(site.status()).toBe("connected");
  wait(100);
  expect(site.status()).toBe("lost");
  wait(4900);
  expect(far.dials).toHaveLength(1);
  wait(100);
  expect(far.dials).toHaveLength(2);
});

test("a refused link is a steady error, and is redialled once a second unprompted", async () => {
  const { site, far, statuses, refuseFor } = await watchedSensor();
  refuseFor(5000);
  expect(far.dials).toHaveLength(6);
  site.send();
  expect(statuses).toEqual(["disconnected", "connecting", "error", "connected"]);
});

test("an address that accepts and never sends becomes an error", async () => {
  const { wait, statuses } = await watchedSensor();
  wait(30_000);
  expect(statuses).toEqual(["disconnected", "connecting", "error"]);
});

test("Retry makes at most one attempt a second, and leaves a working link alone", async () => {
  const { site, far, wait } = await watchedSensor();
  far.end();
  site.sensor.retry();
  site.sensor.retry();
  expect([site.status(), far.dials.length]).toEqual(["connecting", 1]);
  wait(1000);
  site.run(2000);
  site.sensor.retry();
  expect([far.open, far.dials.length]).toEqual([true, 2]);
});

test("once readings have flowed, the loss stays on screen through every attempt", async () => {
  const { site, far, wait, statuses, refuseFor } = await watchedSensor();
  site.send();
  far.write('{"type":"rea');
  wait(20_000);
  refuseFor(5000);
  site.sensor.retry();
  wait(2000);
  expect(statuses).toEqual(["disconnected", "connecting", "connected", "lost"]);
});

test("a sensor that sends only invalid messages says so, and each is counted", async () => {
  const { site, far } = await watchedSensor();
  site.send();
  site.run(10_000, { torque: -1 });
  expect(site.sensor.store.getState()).toMatchObject({ status: "invalid", droppedCount: 100 });
  expect(far.dials).toHaveLength(1);
});

test("the link stays up until its last holder lets go, and is then left alone", async () => {
  const { site, far, wait, letGo } = await watchedSensor();
  site.begin();
  site.send();
  letGo();
  expect(site.status()).toBe("connected");
  await site.finish();
  wait(5000);
  expect(site.sensor.store.getState()).toMatchObject({ status: "disconnected", latest: null });
  expect([far.open, far.dials.length]).toEqual([false, 1]);
});

test("a new address is dialled, and the same one changes nothing", async () => {
  const { site, far } = await watchedSensor();
  site.run(1000);
  site.sensor.setAddress({ ...far.dials[0] });
  site.sensor.setAddress({ host: "other", port: 2 });
  expect(far.dials.slice(1)).toEqual([{ host: "other", port: 2 }]);
});

test("half a message from one connection is dropped, and never completed by the next", async () => {
  const { site, far, wait } = await watchedSensor();
  far.write(wire().slice(0, 60));
  far.end();
  wait(1000);
  far.write(wire().slice(60));
  expect(site.sensor.store.getState()).toMatchObject({ latest: null, droppedCount: 2 });
});

test("a message behind one that was cut at a colon is delivered when the stream pauses", async () => {
  const { site, far, wait } = await watchedSensor();
  far.write(`{"type":${wire()}`);
  wait(300);
  expect(site.sensor.store.getState()).toMatchObject({ status: "connected", droppedCount: 1 });
});
