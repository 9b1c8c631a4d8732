import { useStore } from "zustand";
import { useDevice } from "@/context/device-context";
import type { Language } from "@/types/common";

export function useLanguage(): [Language, (language: Language) => void] {
  const { preferences } = useDevice();
  const language = useStore(preferences, (state) => state.language);
  return [language, (selected) => preferences.setState({ language: selected })];
}
