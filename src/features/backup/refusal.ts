export type RefusalReason =
  | "empty"
  | "foreign"
  | "cutOff"
  | "newer"
  | "damaged"
  | "unreadable"
  | "tooLarge"
  | "tooMuchData"
  | "noRoom";

/** Raised before anything has changed. */
export class BackupRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    /** The limit that is passed, or the room that is missing. */
    readonly bytes = 0,
  ) {
    super(`The backup was refused: ${reason}.`);
  }
}
