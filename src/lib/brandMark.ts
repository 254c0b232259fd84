/** A helical pile, as filled SVG paths on a square of side `size`. The yellow ground is not part of it. */
export const BRAND_MARK: { size: number; paths: string[] } = {
  size: 96,
  paths: [
    // The head, shaft and tip.
    "M39.5 12h17a1.5 1.5 0 0 1 1.5 1.5v7a1.5 1.5 0 0 1-1.5 1.5H52v55l-4 9-4-9V22h-4.5a1.5 1.5 0 0 1-1.5-1.5v-7a1.5 1.5 0 0 1 1.5-1.5z",
    // Three helices, the widest on top.
    "M23.7 41.5a25 4.2 -15 0 1 48.6-13a25 4.2 -15 0 1-48.6 13z",
    "M28 56.35a20.6 4 -15 0 1 40-10.7a20.6 4 -15 0 1-40 10.7z",
    "M32.4 71.2a16.1 3.8 -15 0 1 31.2-8.4a16.1 3.8 -15 0 1-31.2 8.4z",
  ],
};
