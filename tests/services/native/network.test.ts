const wifi = (ipAddress) => ({
  type: "wifi",
  isConnected: true,
  details: { ipAddress, subnet: "255.255.255.0" },
});
const SENSOR_WIFI = wifi("192.0.2.2");
const OFFICE_WIFI = wifi("198.51.100.7");
const CELLULAR = { type: "cellular", isConnected: true, details: {} };
const NONE = { type: "none", isConnected: false };

// NetInfo's own JavaScript, loaded afresh, runs over a fake of its native half.
async function start(os, first) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = jest.requireActual("react-native");
  const { runOn, settle, takeOverAppState } = jest.requireActual("./phoneEvents");
  let current = first;
  runOn(os);
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => current,
  });
  const setAppState = takeOverAppState();
  const network = jest.requireActual("@/services/native/network").createNetwork();
  const onlineAtFirst = network.isOnline();
  await settle();
  const heard = [];
  network.onChange(() => heard.push(network.isOnline()));

  const after =
    (action) =>
    (state = current) => {
      current = state;
      action();
      return settle();
    };
  return {
    network,
    onlineAtFirst,
    heard,
    join: after(() => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", current)),
    returnOn: after(() => setAppState("active")),
    sensorAnswersOn: after(network.noteSensorAnswered),
  };
}

test("iOS is online on a WiFi without pinging any host", async () => {
  const { network } = await start("ios", OFFICE_WIFI);
  expect(network.isOnline()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test.each(["ios", "android"])("on %s an unknown network counts as online", async (os) => {
  const { network, onlineAtFirst } = await start(os, { type: "unknown", isConnected: false });
  expect([onlineAtFirst, network.isOnline()]).toEqual([true, true]);
});

test("airplane mode is offline, and each change is told once", async () => {
  const { heard, join } = await start("ios", CELLULAR);
  for (const state of [NONE, NONE, OFFICE_WIFI, CELLULAR]) await join(state);
  expect(heard).toEqual([false, true]);
});

test("Android goes by its own test for internet, wherever the sensor answers", async () => {
  const reachable = (isInternetReachable) => ({ ...SENSOR_WIFI, isInternetReachable });
  const { network, join, sensorAnswersOn } = await start("android", reachable(false));
  expect(network.isOnline()).toBe(false);
  await join(reachable(true));
  await sensorAnswersOn();
  expect(network.isOnline()).toBe(true);
});

test("on iOS the sensor's WiFi is offline until the network changes", async () => {
  const { heard, join, returnOn, sensorAnswersOn } = await start("ios", SENSOR_WIFI);
  await sensorAnswersOn();
  await returnOn(SENSOR_WIFI);
  expect(heard).toEqual([false]);
  await join(CELLULAR);
  await join(SENSOR_WIFI);
  expect(heard).toEqual([false, true]);
});

test("on iOS a change of WiFi made in Settings is noticed on return", async () => {
  const { heard, returnOn, sensorAnswersOn } = await start("ios", SENSOR_WIFI);
  await sensorAnswersOn();
  await returnOn(OFFICE_WIFI);
  expect(heard).toEqual([false, true]);
});

test("on iOS a sensor that answers before its WiFi is announced marks that WiFi", async () => {
  const { network, join, sensorAnswersOn } = await start("ios", OFFICE_WIFI);
  await sensorAnswersOn(SENSOR_WIFI);
  await join(SENSOR_WIFI);
  expect(network.isOnline()).toBe(false);
});
