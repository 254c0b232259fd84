import { createListeners } from "@/lib/listeners";
import type { Network } from "@/services/types";

const changes = createListeners();
let online = true;

export const network: Network = {
  isOnline: () => online,
  onChange: changes.add,
  // This phone knows by itself whether it is online, as Android does.
  noteSensorAnswered: () => undefined,
};

export const networkControls = {
  isOnline: network.isOnline,
  setOnline(next: boolean): void {
    online = next;
    changes.emit();
  },
};
