const { availableParallelism } = require("node:os");
const tsx = require("tsx/cjs/api");

const config = require("../metro.config");

module.exports = {
  ...config,
  projectRoot: __dirname,
  // By itself Metro leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 8),
  // In a browser, expo-sqlite is WebAssembly.
  resolver: { ...config.resolver, assetExts: [...config.resolver.assetExts, "wasm"] },
  server: {
    ...config.server,
    enhanceMiddleware(middleware, server) {
      const { withPrinter } = tsx.require("./server/printer.ts", module.filename);
      return withPrinter(config.server.enhanceMiddleware(middleware, server));
    },
  },
};
