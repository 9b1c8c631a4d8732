import * as account from "./en/account";
import * as bookings from "./en/bookings";
import * as documents from "./en/documents";
import * as errors from "./en/errors";
import * as general from "./en/general";
import * as names from "./en/names";
import * as notificationTexts from "./en/notification-texts";
import * as vehicles from "./en/vehicles";

export const en = {
  ...account,
  ...bookings,
  ...documents,
  ...errors,
  ...general,
  ...names,
  ...notificationTexts,
  ...vehicles,
};
