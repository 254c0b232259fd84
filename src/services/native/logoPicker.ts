import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { LogoPicker } from "../types";

const MAX_WIDTH_PX = 600;
const MAX_HEIGHT_PX = 200;

async function toSmallPng(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const scale = Math.min(1, MAX_WIDTH_PX / width, MAX_HEIGHT_PX / height);
  const scaled = (px: number): number => Math.max(1, Math.round(px * scale));
  const logo = await context.resize({ width: scaled(width), height: scaled(height) }).renderAsync();
  const { base64 } = await logo.saveAsync({ format: SaveFormat.PNG, base64: true });
  return `data:image/png;base64,${base64}`;
}

export const logoPicker: LogoPicker = {
  async pick() {
    // The document picker needs no permission, unlike the photo library.
    const { assets } = await getDocumentAsync({ type: "image/*" });
    return assets?.[0] ? toSmallPng(assets[0].uri) : null;
  },
};
