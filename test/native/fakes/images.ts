// Stands in for expo-image and expo-image-manipulator. An image file holds its dimensions as JSON,
// padded to a size that grows with its pixel count and quality.
import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { createElement } from "react";

export const images = {};

export function resetImages() {
  Object.assign(images, { unreleasedCount: 0, diskCacheUris: [], onLoad() {}, onSave() {} });
}

export function writeCacheFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}

/** `bytesPerPixel` is the size of the image as a JPEG of full quality. */
export function writeImageFile({ width = 4000, height = 3000, bytesPerPixel = 0.01 } = {}) {
  return writeCacheFile(JSON.stringify({ width, height, bytesPerPixel }));
}

function createSharedObject(fields) {
  images.unreleasedCount += 1;
  return { ...fields, release: () => (images.unreleasedCount -= 1) };
}

export function Image(props) {
  return createElement("Image", props);
}

Image.loadAsync = async ({ uri }, { maxWidth, maxHeight }) => {
  await images.onLoad();
  const { width, height, bytesPerPixel } = JSON.parse(await new File(uri).text());
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  images.diskCacheUris.push(uri);
  return createSharedObject({
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    bytesPerPixel,
  });
};

Image.clearDiskCache = async () => {
  images.diskCacheUris = [];
};

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate({ width, height, bytesPerPixel }) {
    async function saveAsync({ compress }) {
      images.onSave();
      const header = JSON.stringify({ width, height, bytesPerPixel });
      return { uri: writeCacheFile(header.padEnd(width * height * bytesPerPixel * compress)) };
    }
    return createSharedObject({
      rotate(degrees) {
        if (degrees % 180 !== 0) [width, height] = [height, width];
      },
      renderAsync: async () => createSharedObject({ width, height, saveAsync }),
    });
  },
};
