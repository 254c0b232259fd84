import { runCommand } from "./command";
import { DEV_FOLDER, runExpo } from "./expo";
import { freeAppPort } from "./port";

runCommand(async () => {
  // Expo prints the address once it listens.
  await runExpo(["start", DEV_FOLDER, "--localhost", "--port", String(await freeAppPort())]);
});
