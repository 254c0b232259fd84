import { DeviceEventEmitter, NativeModules } from "react-native";

import { createDeviceLink } from "@/services/native/deviceLink";

// The library's own JavaScript runs over a fake of its native half, so nothing is dialled.
// The fake has no write, setKeepAlive or setNoDelay: a call to one throws, as it crashes Android.
let sockets;
NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  end() {},
  connect: (id, _host, _port, options) => sockets.push(nativeSocket(id, options)),
  destroy: (id) => (sockets.find((socket) => socket.id === id).isOpen = false),
};
const { createConnection } = jest.requireActual("react-native-tcp-socket");

function nativeSocket(id, options) {
  let hasOpened = false;
  return {
    id,
    options,
    isOpen: false,
    emit(event, bytes = [1]) {
      // A destroy that came while it was still connecting has had no effect.
      if (!hasOpened && ["connect", "data", "end"].includes(event)) this.isOpen = hasOpened = true;
      const data = Buffer.from(bytes).toString("base64");
      DeviceEventEmitter.emit(event, { id, data, connection: {}, error: "failed" });
    },
    replay(events) {
      for (const event of events.split(" ")) this.emit(event);
    },
  };
}

const SENSOR = { host: "sensor.invalid", port: 5000 };
let link, received, ends;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  received = [];
  ends = 0;
  link = createDeviceLink(createConnection);
  link.onMessage((bytes) => received.push(...bytes));
  link.onEnd(() => (ends += 1));
});

test("a sensor is dialled over WiFi, with a timeout and no local address", () => {
  link.connect(SENSOR);
  expect(sockets[0].options).toEqual({ ...SENSOR, interface: "wifi", connectTimeout: 3000 });
});

test.each(["127.0.0.1", "localhost", "::1"])("%s is not tied to WiFi", (host) => {
  link.connect({ host, port: 5000 });
  expect(sockets[0].options).toStrictEqual({ host, port: 5000, connectTimeout: 3000 });
});

test.each([
  ["error", 0],
  ["error close", 0],
  ["connect data error", 1],
  ["connect data close", 1],
  ["connect data end", 1],
  ["connect data end close", 1],
  ["connect data error close error", 1],
  ["data connect data close", 2],
  ["data end connect close", 1],
  ["connect data error data", 1],
])("after '%s' the attempt has ended once, with %i chunks and no open socket", (events, chunks) => {
  link.connect(SENSOR);
  sockets[0].replay(events);
  expect([ends, received.length, sockets[0].isOpen]).toEqual([1, chunks, false]);
});

test("bytes pass untouched, even half a character", () => {
  link.connect(SENSOR);
  sockets[0].emit("data", [0xc3]);
  sockets[0].emit("data", [0xa9]);
  expect(received).toEqual([0xc3, 0xa9]);
});

test("a silent socket is destroyed on close, and nothing that it says later is heard", () => {
  link.connect(SENSOR);
  sockets[0].replay("connect");
  link.close();
  expect(sockets[0].isOpen).toBe(false);
  sockets[0].replay("data error close");
  expect([ends, received]).toEqual([0, []]);
});

test.each(["connect data", "data connect"])(
  "a socket closed while connecting is destroyed once it reports '%s'",
  (events) => {
    link.connect(SENSOR);
    link.close();
    sockets[0].replay(events);
    expect([ends, received, sockets[0].isOpen]).toEqual([0, [], false]);
  },
);

test("an old socket's late events leave the new one alone", () => {
  link.connect(SENSOR);
  sockets[0].replay("connect");
  link.connect(SENSOR);
  sockets[1].replay("connect");
  sockets[0].replay("data end error close");
  sockets[1].emit("data", [2]);
  expect([ends, received]).toEqual([0, [2]]);
  expect(sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test.each(["connect", "error"])(
  "only the latest address is dialled, after the pending '%s'",
  (event) => {
    for (const port of [1, 2, 3]) link.connect({ ...SENSOR, port });
    expect(sockets).toHaveLength(1);
    sockets[0].replay(event);
    expect(sockets.map(({ options }) => options.port)).toEqual([1, 3]);
    expect([ends, sockets[0].isOpen, jest.getTimerCount()]).toEqual([0, false, 0]);
  },
);

test("close cancels an attempt that is waiting its turn", () => {
  link.connect(SENSOR);
  link.connect(SENSOR);
  link.close();
  sockets[0].replay("error");
  expect(sockets).toHaveLength(1);
});

test("an attempt that outlasts its timeout gives way, and is destroyed if it connects after all", () => {
  link.connect(SENSOR);
  link.connect(SENSOR);
  jest.advanceTimersByTime(4000);
  sockets[1].replay("connect");
  sockets[0].replay("connect data");
  expect(sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  expect([ends, received]).toEqual([0, []]);
});

test("a listener may redial as it hears of the end", () => {
  link.onEnd(() => link.connect(SENSOR));
  link.connect(SENSOR);
  sockets[0].replay("connect error close");
  sockets[1].replay("connect data");
  expect([sockets.length, ends, received]).toEqual([2, 1, [1]]);
});

test("redialling with no WiFi leaves no listeners behind", () => {
  const before = DeviceEventEmitter.listenerCount("data");
  for (let attempt = 0; attempt < 100; attempt += 1) {
    link.connect(SENSOR);
    sockets[attempt].replay("error");
  }
  expect([ends, DeviceEventEmitter.listenerCount("data")]).toEqual([100, before]);
});
