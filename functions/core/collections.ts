import type { ClientCollections } from "@/types/collections";
import type { Day, EpochMs, MessageParams } from "@/types/common";
import type { FileKind } from "@/types/files";
import type { SmsTemplate } from "@/types/sms";

/** A record that a Firestore TTL policy deletes after `deleteAt`. */
interface Expiring {
  deleteAt: Date;
}

/** `otpChallenges/{phoneHash}` */
export interface OtpChallenge extends Expiring {
  /** Null once the code is used or the number is locked. */
  codeHash: string | null;
  expiresAt: EpochMs;
  resendAt: EpochMs;
  failedAttemptCount: number;
  lockedUntil: EpochMs;
}

/** `files/{fileKey}` */
export interface StoredFile {
  id: string;
  partnerId: string;
  kind: FileKind;
  byteCount: number;
  missingChunkIndexes: number[];
  /** The path of the one record that uses the file. */
  usedBy: string | null;
  /** Set while no record uses the file. */
  eraseOn: Day | null;
  isErasing: boolean;
}

/** `plates/{plateKey}` */
export interface PlateClaim {
  id: string;
  partnerId: string;
  /** Null while staff have reserved the plate for `partnerId`. */
  vehicleId: string | null;
  claimedAt: EpochMs;
}

/** `digests/{partnerId}_{day}`: the warnings that wait for one day's alert. */
export interface Digest {
  id: string;
  partnerId: string;
  sendAt: EpochMs;
  /** One `{ownerId}/{kind}/{date}/{code}` for each warning. */
  warningKeys: string[];
}

/** `smsOutbox/{notificationId}` */
export interface OutboxEntry {
  id: string;
  recipientId: string;
  partnerId: string;
  /** The booking that the message is about, if it has one. */
  bookingId?: string;
  template: SmsTemplate;
  params: MessageParams;
  attemptCount: number;
  nextAttemptAt: EpochMs;
  /** After this time the message is out of date and is dropped. */
  expiresAt: EpochMs;
}

export interface Collections extends ClientCollections {
  /** Keyed by the phone hash. */
  phoneNumbers: { accountId: string };
  otpChallenges: OtpChallenge;
  rateLimits: Expiring & { total: number };
  /** Keyed by `{uid}_{requestId}`. */
  requestReceipts: Expiring & { result: object };
  files: StoredFile;
  /** Keyed by `{fileKey}_{chunkIndex}`. */
  fileChunks: { bytes: Buffer };
  plates: PlateClaim;
  digests: Digest;
  smsOutbox: OutboxEntry;
  /** Keyed by the uid of a deleted account whose data is not yet fully erased. */
  accountDeletions: { id: string };
}

export type Collection = keyof Collections;
