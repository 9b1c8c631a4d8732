import * as Location from "expo-location";
import type { Coordinates } from "@/types/common";

/** Resolves to null without the permission. `shouldPrompt` allows the system's dialogs. */
export async function getCurrentPosition(shouldPrompt: boolean): Promise<Coordinates | null> {
  const { granted } = await (shouldPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: shouldPrompt,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}
