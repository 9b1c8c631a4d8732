import "react-native-gesture-handler/jestSetup";
import axios from "axios";
import { Paths } from "expo-file-system";
import { resetStorage } from "../fakes/async-storage";
import { resetAuth } from "../fakes/firebase-auth";
import { resetFirestore } from "../fakes/firestore";
import { handleRequest, resetServer } from "../fakes/functions-server";
import { resetImages } from "../fakes/images";
import { resetNetwork } from "../fakes/network";
import { resetNotifications } from "../fakes/notifications";
import { reloadAppAsync, resetPickers } from "../fakes/pickers";
import { NOW } from "./records";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../fakes/async-storage"),
);
jest.mock("firebase/app", () => ({ initializeApp: (options) => ({ options }) }));
jest.mock("firebase/auth", () => jest.requireActual("../fakes/firebase-auth"));
jest.mock("firebase/firestore", () => jest.requireActual("../fakes/firestore"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () => jest.requireActual("../fakes/pickers"));
jest.mock("expo-image", () => jest.requireActual("../fakes/images"));
jest.mock("expo-image-manipulator", () => jest.requireActual("../fakes/images"));
jest.mock("expo-image-picker", () => jest.requireActual("../fakes/pickers"));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-location", () => jest.requireActual("../fakes/location"));
jest.mock("expo-network", () => jest.requireActual("../fakes/network"));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/notifications"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));

axios.defaults.adapter = handleRequest;
globalThis.expo.reloadAppAsync = reloadAppAsync;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  resetStorage();
  resetAuth();
  resetFirestore();
  resetServer();
  resetImages();
  resetNetwork();
  resetNotifications();
  resetPickers();
});
