import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";

import { logoPicker } from "@/services/native/logoPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { PNG: "png" },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** The saved "image" is its format and size, in words. */
function pickImage(size) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/logo" }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize(next) {
      size = next;
      return this;
    },
    async renderAsync() {
      if (!size?.width || !size.height) throw new Error("Could not load the image");
      const { width, height } = size;
      const saveAsync = async ({ format, base64 }) => ({
        base64: base64 && `${format}${width}x${height}`,
      });
      return { width, height, saveAsync };
    },
  });
  return logoPicker.pick();
}

test.each([
  [3000, 500, "600x100"],
  [4032, 3024, "267x200"],
  [120, 40, "120x40"],
  [5000, 1, "600x1"],
])("an image of %i by %i becomes a PNG of %s", async (width, height, saved) => {
  expect(await pickImage({ width, height })).toBe(`data:image/png;base64,png${saved}`);
});

test("a file that is no image is rejected", async () => {
  await expect(pickImage(null)).rejects.toThrow("Could not load");
});

test("a cancel gives no logo", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await logoPicker.pick()).toBeNull();
});
