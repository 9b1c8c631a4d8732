import type { Language } from "@/types/common";
import { en } from "./en";

export const DICTIONARIES: Record<Language, typeof en> = { en, hi: en };
