import { errors, validation } from "./en/errors";
import * as names from "./en/names";
import { notificationTexts } from "./en/notification-texts";

export const en = { ...names, errors, validation, notificationTexts };
