import type { Account, Driver, Partner } from "./accounts";
import type { Booking } from "./bookings";
import type { DocumentVersion } from "./documents";
import type { MarketRange, ServiceOffer } from "./fares";
import type { NotificationRecord } from "./notifications";
import type { SupportTicket } from "./support";
import type { Vehicle, VehicleCounts } from "./vehicles";

/** The record type of each collection that the app can read. */
export interface ClientCollections {
  accounts: Account;
  partners: Partner;
  drivers: Driver;
  documents: DocumentVersion;
  vehicles: Vehicle;
  vehicleCounts: VehicleCounts;
  serviceOffers: ServiceOffer;
  marketRanges: MarketRange;
  bookings: Booking;
  notifications: NotificationRecord;
  supportTickets: SupportTicket;
}

export type ClientCollection = keyof ClientCollections;
