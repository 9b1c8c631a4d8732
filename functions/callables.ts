import type { FunctionName } from "@/types/contracts";
import { createPartner } from "./accounts/create-partner";
import { deleteAccount } from "./accounts/delete-account";
import { requestOtp } from "./accounts/request-otp";
import { syncAccount } from "./accounts/sync-account";
import { upgradeToFleet } from "./accounts/upgrade-to-fleet";
import { verifyOtp } from "./accounts/verify-otp";
import { acceptBooking } from "./bookings/accept-booking";
import { assignDriver } from "./bookings/assign-driver";
import { cancelBooking } from "./bookings/cancel-booking";
import { cancelBookingRequest } from "./bookings/cancel-booking-request";
import { createBookingRequest } from "./bookings/create-booking-request";
import { declineBooking } from "./bookings/decline-booking";
import { findBookableVehicles } from "./bookings/find-bookable-vehicles";
import { listFlaggedTrips } from "./bookings/list-flagged-trips";
import { recordTripAction } from "./bookings/record-trip-action";
import type { Callable } from "./core/callable";
import { decideDocument } from "./documents/decide-document";
import { findDocuments } from "./documents/find-documents";
import { listReviewQueue } from "./documents/list-review-queue";
import { submitDocument } from "./documents/submit-document";
import { addDriver } from "./drivers/add-driver";
import { answerInvitation } from "./drivers/answer-invitation";
import { leaveFleet } from "./drivers/leave-fleet";
import { removeDriver } from "./drivers/remove-driver";
import { deleteFile } from "./files/delete-file";
import { downloadFileChunk } from "./files/download-file-chunk";
import { uploadFileChunk } from "./files/upload-file-chunk";
import { saveOffer } from "./offers/save-offer";
import { setMarketRanges } from "./offers/set-market-ranges";
import { answerTicket } from "./support/answer-ticket";
import { listOpenTickets } from "./support/list-open-tickets";
import { deleteVehicle } from "./vehicles/delete-vehicle";
import { releasePlate } from "./vehicles/release-plate";
import { saveVehicle } from "./vehicles/save-vehicle";

export const CALLABLES: { [Name in FunctionName]: Callable<Name> } = {
  requestOtp,
  verifyOtp,
  createPartner,
  upgradeToFleet,
  syncAccount,
  deleteAccount,
  uploadFileChunk,
  downloadFileChunk,
  deleteFile,
  saveVehicle,
  deleteVehicle,
  releasePlate,
  submitDocument,
  listReviewQueue,
  findDocuments,
  decideDocument,
  saveOffer,
  setMarketRanges,
  findBookableVehicles,
  createBookingRequest,
  cancelBookingRequest,
  acceptBooking,
  declineBooking,
  cancelBooking,
  assignDriver,
  recordTripAction,
  listFlaggedTrips,
  addDriver,
  removeDriver,
  answerInvitation,
  leaveFleet,
  listOpenTickets,
  answerTicket,
};
