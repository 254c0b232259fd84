export const jobKeys = {
  list: ["jobs"],
  one: (jobId: string): string[] => ["jobs", jobId],
};
