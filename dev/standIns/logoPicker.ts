import { getDocumentAsync } from "expo-document-picker";

import type { LogoPicker } from "@/services/types";

const LONGEST_SIDE_PX = 480;

export const logoPicker: LogoPicker = {
  async pick() {
    const file = (await getDocumentAsync({ type: "image/*" })).assets?.[0]?.file;
    if (!file) return null;
    const image = await createImageBitmap(file);
    const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(image.width, image.height));
    const canvas = document.createElement("canvas");
    canvas.width = Math.ceil(image.width * scale);
    canvas.height = Math.ceil(image.height * scale);
    canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL();
  },
};
