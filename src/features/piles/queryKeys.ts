export const pileKeys = {
  ofJob: (jobId: string): string[] => ["piles", "ofJob", jobId],
  one: (pileId: string): string[] => ["piles", pileId],
  readings: (pileId: string, page: number): unknown[] => ["piles", pileId, "readings", page],
};
