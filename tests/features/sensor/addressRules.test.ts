import { addressRules } from "@/features/sensor/addressRules";

import { outcome, wordingFor } from "../../support/wording";

const read = (sensorHost: string, sensorPort = "") =>
  outcome(addressRules(wordingFor()), { sensorHost, sensorPort });

test.each(["127.0.0.10", " 127.000.000.010 ", "127,0,0,10", "HTTP://127.0.0.10/"])(
  "the host %j is 127.0.0.10",
  (typed) => expect(read(typed, " 9000")).toEqual({ sensorHost: "127.0.0.10", sensorPort: 9000 }),
);

test("empty fields stand for the default address", () => {
  expect(read(" ", " ")).toEqual({ sensorHost: null, sensorPort: null });
});

test.each(["127.0.0", "127.0.0.256", "127.0.0.1:9000", "my sensor"])(
  "the host %j is refused",
  (typed) => expect(read(typed)).toMatch(/^Enter an IP address/),
);

test.each(["0", "65536", "50.5", "1e3", "-1"])("the port %j is refused", (typed) => {
  expect(read("localhost", typed)).toBe("The port is a whole number from 1 to 65535.");
});
