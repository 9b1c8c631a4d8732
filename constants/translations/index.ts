import type { Language } from "@/types/common";
import { en } from "./en";
import { hi } from "./hi";

export const DICTIONARIES: Record<Language, typeof en> = { en, hi };
