import { MIGRATIONS } from "@/db/migrations";
import { APPLICATION_ID } from "@/db/prepare";

import type { RefusalReason } from "./refusal";

// The layout is SQLite's: https://www.sqlite.org/fileformat.html#the_database_header
export const HEADER_BYTES = 100;
const SIGNATURE = "SQLite format 3\0";
const OFFSETS = {
  pageSize: 16,
  writeVersion: 18,
  pageCount: 28,
  userVersion: 60,
  applicationId: 68,
};

/** SQLite itself takes an empty file for a database, and calls a cut-off one merely malformed. */
export function faultInHeader(header: Uint8Array, sizeBytes: number): RefusalReason | null {
  if (sizeBytes === 0) return "empty";
  const start = String.fromCharCode(...header.subarray(0, SIGNATURE.length));
  if (!SIGNATURE.startsWith(start)) return "foreign";
  if (sizeBytes < HEADER_BYTES) return "cutOff";

  const fields = new DataView(header.buffer, header.byteOffset);
  if (fields.getUint32(OFFSETS.applicationId) !== APPLICATION_ID) return "foreign";
  if (fields.getUint32(OFFSETS.userVersion) > MIGRATIONS.length) return "newer";
  if (fields.getUint8(OFFSETS.writeVersion) > 2) return "damaged";
  const wholeBytes = fields.getUint16(OFFSETS.pageSize) * fields.getUint32(OFFSETS.pageCount);
  return sizeBytes < wholeBytes ? "cutOff" : null;
}
