import { once } from "node:events";
import { createServer, request } from "node:http";

import { PRINT_PATH } from "../../dev/printPath";
import { listen, LOOPBACK } from "../../dev/server/port";
import { withPrinter } from "../../dev/server/printer";

test.each([
  ["no page", { host: "localhost:8081" }],
  ["another port's page", { host: "localhost:8081", origin: "http://localhost:3000" }],
  ["another site's name", { host: "site.example", origin: "http://site.example" }],
])("the printer refuses a request from %s", async (_, headers) => {
  const server = createServer(withPrinter((_, response) => response.end()));
  const port = await listen(server, 0);
  const posted = request({
    host: LOOPBACK,
    port,
    path: PRINT_PATH,
    method: "POST",
    headers,
    agent: false,
  });
  const [response] = await once(posted.end("<p>Pile</p>"), "response");
  response.resume();
  server.close();
  expect(response.statusCode).toBe(403);
});
