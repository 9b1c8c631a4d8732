import { getCurrentPosition } from "@/services/location";
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "../fakes/location";

test("the position is read once the user grants the permission", async () => {
  expect(await getCurrentPosition(true)).toEqual({ lat: 13, lng: 77.6 });
});

test("without shouldPrompt, the permission is not requested", async () => {
  expect(await getCurrentPosition(false)).toBeNull();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("without shouldPrompt, Android does not ask to switch location on", async () => {
  getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await getCurrentPosition(false);
  expect(getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
