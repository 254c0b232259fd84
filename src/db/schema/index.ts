export * from "./jobs";
export * from "./piles";
export * from "./records";
export * from "./settings";
