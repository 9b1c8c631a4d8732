export const MAX_IMAGE_BYTES = 1_000_000;
export const MAX_THUMBNAIL_BYTES = 30_000;
export const MAX_PDF_BYTES = 10 * 1024 * 1024;
export const FILE_CHUNK_BYTES = 256 * 1024;
export const MAX_UPLOAD_BYTES_PER_DAY = 500_000_000;
export const UNUSED_FILE_RETENTION_DAYS = 30;

export const MAX_PHOTOS_PER_VEHICLE = 8;
export const MAX_PAGES_PER_DOCUMENT = 6;
export const MAX_VEHICLES_PER_PARTNER = 2000;
export const MAX_VEHICLES_PER_UNVERIFIED_PARTNER = 50;

export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;

export const PAGE_SIZE = 20;
export const MAX_SCHEDULED_ALERTS = 60;

export const EARLY_WARNING_DAYS = 30;
export const FINAL_WARNING_DAYS = 7;
/** Hour of the day in India at which expiry warnings are raised. */
export const DIGEST_HOUR = 9;
export const PLATE_CLAIM_TIMEOUT_DAYS = 14;

export const OTP_LENGTH = 6;

export const MAX_VERSIONS_PER_DOCUMENT = 100;
export const MAX_INVITATIONS_PER_ACCOUNT = 20;
export const MAX_SEATS = 99;
export const MAX_ODOMETER_KM = 9_999_999;
export const MAX_AMOUNT_RUPEES = 1_000_000;
export const MAX_TRIP_DAYS = 90;
export const MAX_QUOTED_KM = 50_000;
