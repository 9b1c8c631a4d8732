export const FILE_KINDS = ["document", "photo", "thumbnail", "ticket"] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** A file key is `<uuid>.<extension>`. The server checks the extension against the content. */
export type FileExtension = "jpg" | "pdf";

export interface MediaFile {
  fileKey: string;
  bytes: Uint8Array;
}
