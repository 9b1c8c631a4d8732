// An axios adapter that speaks the callable protocol. It models chunks and repeated request ids;
// test/server tests the functions themselves.
import { AxiosError } from "axios";
import { listChunkIndexes } from "@/domain/files";

export const server = {};

export function resetServer() {
  Object.assign(server, {
    /** `{ byteCount, chunks }` by file key, with each chunk in base64. */
    files: {},
    /** The queued calls that took effect, in order. */
    appliedCalls: [],
    /** Every request that left the device, including those that were then dropped. */
    requests: [],
    /** The server's time minus the device's. */
    clockOffsetMs: 0,
    /** Tests replace this to inject faults. `handle` runs the function and returns its response. */
    intercept: (_request, handle) => handle(),
  });
}

export function dropConnection() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

export function failWithStatus(status, data) {
  throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, {}, {}, { status, data });
}

export function refuseCall(code, params = {}) {
  failWithStatus(400, { error: { message: code, details: { code, params } } });
}

export function listRequests(name) {
  return server.requests.filter((request) => request.name === name);
}

function listMissingChunkIndexes({ byteCount, chunks }) {
  return listChunkIndexes(byteCount).filter((index) => !chunks[index]);
}

function applyCall(request) {
  const { photoKeys = [], document, documents = document ? [document] : [] } = request.input;
  const id = request.input.requestId ?? document.id;
  if (server.appliedCalls.some((call) => call.id === id)) return;
  for (const fileKey of [...photoKeys, ...documents.flatMap(({ pageKeys }) => pageKeys)]) {
    const file = server.files[fileKey];
    if (!file || listMissingChunkIndexes(file).length > 0)
      refuseCall("file_incomplete", { fileKey });
  }
  server.appliedCalls.push({ ...request, id });
}

const HANDLERS = {
  requestOtp: () => ({ resendAt: Date.now() + 30_000 }),
  verifyOtp: () => ({ token: "partner-1" }),
  syncAccount: () => ({}),
  saveVehicle: applyCall,
  submitDocument: applyCall,
  addDriver: applyCall,
  recordTripAction: applyCall,
  uploadFileChunk({ input: { fileKey, byteCount, chunkIndex, base64 } }) {
    const file = (server.files[fileKey] ??= { byteCount, chunks: [] });
    file.chunks[chunkIndex] ??= base64;
    return { missingChunkIndexes: listMissingChunkIndexes(file) };
  },
  downloadFileChunk({ input: { fileKey, chunkIndex } }) {
    const { chunks } = server.files[fileKey] ?? refuseCall("not_found");
    return { base64: chunks[chunkIndex], chunkCount: chunks.length };
  },
  deleteFile({ input: { fileKey } }) {
    delete server.files[fileKey];
  },
};

export async function handleRequest({ url, data, headers }) {
  const token = headers.Authorization?.replace("Bearer ", "") ?? null;
  const request = { url, name: url.split("/").at(-1), input: JSON.parse(data).data, token };
  server.requests.push(request);
  return server.intercept(request, () => {
    const serverTime = Date.now() + server.clockOffsetMs;
    return { status: 200, data: { result: { ...HANDLERS[request.name](request), serverTime } } };
  });
}
