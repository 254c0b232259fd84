import type { Database } from "@/db/database";
import { requiredContext } from "@/lib/requiredContext";

import type { Services } from "./types";

export const [ServicesProvider, useServices] = requiredContext<Services>("Services");
export const [DatabaseProvider, useDatabase] = requiredContext<Database>("Database");
