import { blankJob } from "@/features/jobs/blankJob";
import { searchJobs } from "@/features/jobs/search";

const jobs = [
  { id: "a", name: "Fundação Müller", client: "O’Neil", siteAddress: "Hauptstraße 4" },
  { id: "b", name: "Alder (east) 100%", jobNumber: "27-004" },
].map((job) => ({ ...blankJob("m"), createdAt: 0, updatedAt: 0, ...job }));

test.each([
  ["  ", ["a", "b"]],
  [" MULLER  fundacao", ["a"]],
  ["o'neil strasse", ["a"]],
  ["(east", ["b"]],
  ["%", ["b"]],
  ["27-004", ["b"]],
  ["null", []],
  ["alder müller", []],
])("searching for %j finds %j", (typed, ids) => {
  expect(searchJobs(jobs, typed).map(({ id }) => id)).toEqual(ids);
});
