import { writeFileSync } from "node:fs";
import path from "node:path";

import { drawImages } from "./images";
import { composeSounds } from "./sounds";

function save(folder: string, files: [string, Uint8Array][]): void {
  for (const [name, bytes] of files) {
    const file = path.join("src/assets", folder, name);
    writeFileSync(file, bytes);
    console.log(`${file}: ${bytes.length} bytes`);
  }
}

save("sounds", composeSounds());
void drawImages().then((images) => save("images", images));
