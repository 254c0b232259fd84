import assert from "node:assert/strict";
import ts from "typescript";

import type { Area } from "@/i18n/area";
import * as areas from "@/i18n/messages";

/** Asks the compiler what each `t(…)` can be given, so that a key built from a union counts too. */
function usedKeys(): Set<string> {
  const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ".");
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const used = new Set<string>();

  function visit(node: ts.Node): void {
    if (ts.isCallExpression(node) && /(^|\.)t$/.test(node.expression.getText())) {
      const type = checker.getTypeAtLocation(node.arguments[0]!);
      for (const member of type.isUnion() ? type.types : [type]) {
        if (member.isStringLiteral()) used.add(member.value);
      }
    }
    ts.forEachChild(node, visit);
  }
  for (const name of fileNames) if (name.startsWith("src/")) visit(program.getSourceFile(name)!);
  return used;
}

const used = usedKeys();
const keys = Object.entries<Area>(areas).flatMap(([name, area]) =>
  Object.keys(area).map((key) => `${name}.${key}`),
);
const unused = keys.filter((key) => !used.has(key.replace(/_(zero|one|other)$/, "")));
assert.deepEqual(unused, [], `No code uses these messages: ${unused.join(", ")}`);
console.log(`All ${keys.length} messages are used.`);
