import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";

import { startSensorServer, type SensorServer } from "../../dev/server/sensorServer";

let sensor: SensorServer;
beforeEach(async () => {
  sensor = await startSensorServer({ model: "spool" });
});
afterEach(() => sensor.close());

test("a client gets stepped, scripted and raw data in order, up to the hang-up", async () => {
  const heard = text(connect(sensor.address));
  await sensor.connected();
  expect(sensor.openSockets()).toBe(1);
  sensor.step(1000);
  sensor.sendReading({ rotations: 35 });
  sensor.send([0x7b, 0x7d]);
  sensor.hangUp();

  const messages = (await heard).split("\n").map((line) => JSON.parse(line));
  expect(messages).toHaveLength(12);
  expect(messages[0]).toMatchObject({ model: "spool", serial: expect.stringMatching(/^SIM-/) });
  expect(messages[10]).toMatchObject({ rotations: 35, ts: messages[9].ts + 100 });
  expect(messages[11]).toEqual({});
});

test("a refusing sensor turns a dial away, then accepts again on the same port", async () => {
  await sensor.refuse(true);
  await expect(once(connect(sensor.address), "connect")).rejects.toMatchObject({
    code: "ECONNREFUSED",
  });
  await sensor.refuse(false);
  const client = connect(sensor.address);
  await sensor.connected();
  expect(sensor.openSockets()).toBe(1);
  client.destroy();
});
