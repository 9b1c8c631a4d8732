import * as v from "valibot";

export const chunkIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export function getChunkKey(fileKey: string, chunkIndex: number): string {
  return `${fileKey}_${chunkIndex}`;
}
