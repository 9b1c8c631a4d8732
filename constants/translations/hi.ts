import type { en } from "./en";
import * as account from "./hi/account";
import * as bookings from "./hi/bookings";
import * as documents from "./hi/documents";
import * as errors from "./hi/errors";
import * as general from "./hi/general";
import * as names from "./hi/names";
import * as notificationTexts from "./hi/notification-texts";
import * as vehicles from "./hi/vehicles";

/** Model-translated from `en`. */
export const hi: typeof en = {
  ...account,
  ...bookings,
  ...documents,
  ...errors,
  ...general,
  ...names,
  ...notificationTexts,
  ...vehicles,
};
