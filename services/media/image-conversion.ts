import { Image } from "expo-image";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { FILE_CHUNK_BYTES, MAX_IMAGE_BYTES, MAX_THUMBNAIL_BYTES } from "@/constants/limits";
import type { FileKind } from "@/types/files";
import type { FileSystem } from "@/types/ports";

interface ImageProfile {
  /** In pixels. */
  longSide: number;
  /** In pixels. An elongated image exceeds `longSide` to keep this. */
  minShortSide?: number;
  /** Quality is lowered towards this size, but not below `QUALITY_STEPS`. */
  targetBytes: number;
  maxBytes: number;
}

// An A4 page at 2,000 pixels has 170 dots an inch, at which 6-point print is readable.
const PAGE_PROFILE: ImageProfile = {
  longSide: 2000,
  minShortSide: 720,
  targetBytes: FILE_CHUNK_BYTES,
  maxBytes: MAX_IMAGE_BYTES,
};
const PROFILES: Record<FileKind, ImageProfile> = {
  document: PAGE_PROFILE,
  ticket: PAGE_PROFILE,
  photo: { longSide: 1280, targetBytes: 150_000, maxBytes: MAX_IMAGE_BYTES },
  thumbnail: { longSide: 320, targetBytes: 16_000, maxBytes: MAX_THUMBNAIL_BYTES },
};
const QUALITY_STEPS = [0.7, 0.55, 0.4, 0.3];
const DOWNSCALE_FACTOR = 0.7;
/** The largest texture that every Android phone can draw. */
const MAX_LONG_SIDE = 4096;

interface EncodedImage {
  uri: string;
  bytes: Uint8Array;
}

function getLongSide({ width, height }: { width: number; height: number }): number {
  return Math.max(width, height);
}

async function renderImage(
  uri: string,
  longSide: number,
  rotationDegrees: number,
): Promise<ImageRef> {
  // The manipulator would decode at full size, which is 200 MB for a 50 MP photo.
  const source = await Image.loadAsync({ uri }, { maxWidth: longSide, maxHeight: longSide });
  const context = ImageManipulator.manipulate(source);
  try {
    if (getLongSide(source) > longSide) {
      context.resize(source.width >= source.height ? { width: longSide } : { height: longSide });
    }
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    return await context.renderAsync();
  } finally {
    context.release();
    source.release();
    // `loadAsync` has no cache option, and its copy of a document would outlive a sign-out.
    await Image.clearDiskCache();
  }
}

/** Renders a scrolling screenshot again with a longer side, since its text would be too small. */
async function renderLegibleImage(
  uri: string,
  profile: ImageProfile,
  rotationDegrees: number,
): Promise<ImageRef> {
  const image = await renderImage(uri, profile.longSide, rotationDegrees);
  const aspectRatio = getLongSide(image) / Math.min(image.width, image.height);
  const longSide = Math.min(Math.round((profile.minShortSide ?? 0) * aspectRatio), MAX_LONG_SIDE);
  if (longSide <= profile.longSide) return image;
  image.release();
  return renderImage(uri, longSide, rotationDegrees);
}

/** Resolves to null if even the lowest quality exceeds `maxBytes`. */
async function encodeImage(
  fileSystem: FileSystem,
  image: ImageRef,
  profile: ImageProfile,
): Promise<EncodedImage | null> {
  for (const compress of QUALITY_STEPS) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const bytes = await fileSystem.readUri(uri, profile.maxBytes + 1);
    const allowedBytes = compress === QUALITY_STEPS.at(-1) ? profile.maxBytes : profile.targetBytes;
    if (bytes.length <= allowedBytes) return { uri, bytes };
    fileSystem.releaseUri(uri);
  }
  return null;
}

/** Converts any image that the device can decode to an upright JPEG without metadata. */
export async function convertImage(
  fileSystem: FileSystem,
  uri: string,
  kind: FileKind,
  rotationDegrees = 0,
): Promise<EncodedImage> {
  const profile = PROFILES[kind];
  let image = await renderLegibleImage(uri, profile, rotationDegrees);
  while (true) {
    const nextLongSide = Math.round(getLongSide(image) * DOWNSCALE_FACTOR);
    const encoded = await encodeImage(fileSystem, image, profile).finally(() => image.release());
    if (encoded) return encoded;
    image = await renderImage(uri, nextLongSide, rotationDegrees);
  }
}
