export const Accuracy = { Low: 2 };
export const getForegroundPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getCurrentPositionAsync = jest.fn(async () => ({
  coords: { latitude: 13, longitude: 77.6 },
}));
