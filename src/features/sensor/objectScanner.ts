/** Deeper nesting is no reading. The bound also keeps the framer's second look linear. */
const MAX_DEPTH = 32;

export type Scan = "open" | "whole" | "broken";

export type ObjectScanner = {
  feed(byte: number): Scan;
  /** Where a nested object began, when it is the last thing seen. */
  trailingObjectAt(): number | null;
};

export const isBlank = (byte: number): boolean =>
  byte === 0x20 || byte === 0x0a || byte === 0x0d || byte === 0x09;

/**
 * Follows one JSON object from its opening brace. It knows just enough grammar to notice, within
 * a few bytes, that the object was cut off and another has begun. Every byte that matters is
 * ASCII, so a character split between chunks needs no care.
 */
export function scanObject(): ObjectScanner {
  const opened: { closer: string; at: number }[] = [];
  let position = -1;
  let inString = false;
  let escaped = false;
  let previous = ":";
  let lastClosedAt = 0;

  function feedString(byte: number, char: string): Scan {
    if (byte < 0x20) return "broken";
    if (char === '"' && !escaped) inString = false;
    escaped = char === "\\" && !escaped;
    return "open";
  }

  function feedStructure(char: string): Scan {
    const afterValue = previous === '"' || previous === "}" || previous === "]";
    if (afterValue && !":,}]".includes(char)) return "broken";
    if (previous === "{" && !'"}'.includes(char)) return "broken";
    if (char === "{" || char === "[") {
      const valueIsDue =
        previous === ":" || (opened.at(-1)?.closer === "]" && "[,".includes(previous));
      if (!valueIsDue || opened.length === MAX_DEPTH) return "broken";
      opened.push({ closer: char === "{" ? "}" : "]", at: position });
    } else if (char === "}" || char === "]") {
      const innermost = opened.pop();
      if (innermost?.closer !== char) return "broken";
      lastClosedAt = innermost.at;
    }
    inString = char === '"';
    previous = char;
    return opened.length === 0 ? "whole" : "open";
  }

  return {
    feed(byte) {
      position += 1;
      const char = String.fromCharCode(byte);
      if (inString) return feedString(byte, char);
      return isBlank(byte) ? "open" : feedStructure(char);
    },
    trailingObjectAt: () => (previous === "}" ? lastClosedAt : null),
  };
}
