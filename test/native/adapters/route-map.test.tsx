import { encode } from "@mapbox/polyline";
import { render, screen } from "@testing-library/react-native";
import { listRoutePoints } from "@/domain/geo";
import { RouteMap } from "@/release/adapters/route-map";
import { BOOKING } from "../support/records";

const ROUTE = [
  [12.97, 77.59],
  [13.5, 77],
  [12.3, 76.65],
];

function renderMap(fields) {
  const booking = { ...BOOKING, ...fields };
  render(<RouteMap pickup={booking.pickup} drop={booking.drop} route={listRoutePoints(booking)} />);
}

function listProps(type) {
  return screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
}

test("the stored polyline is drawn", () => {
  renderMap({ routePolyline: encode(ROUTE) });
  expect(listProps("Polyline")).toMatchObject([
    { coordinates: ROUTE.map(([latitude, longitude]) => ({ latitude, longitude })) },
  ]);
});

test.each(ROUTE)("the region contains the point %d, %d of the route", (latitude, longitude) => {
  renderMap({ routePolyline: encode(ROUTE) });
  const [{ region }] = listProps("MapView");
  expect(Math.abs(latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
  expect(Math.abs(longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
});

test("a booking without a drop has one marker and no line", () => {
  renderMap({ drop: null });
  expect(listProps("Marker")).toMatchObject([
    { coordinate: { latitude: 12.97, longitude: 77.59 } },
  ]);
  expect(listProps("Polyline")).toEqual([]);
});
