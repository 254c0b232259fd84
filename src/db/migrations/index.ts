import firstRelease from "./0000_first_release.sql";

/** In order. A file's `user_version` counts those it has had, so released ones never change. */
export const MIGRATIONS: readonly string[] = [firstRelease];
