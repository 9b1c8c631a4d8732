import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { colors } from "@/constants/theme";
import type { Role } from "@/types/accounts";

const PARTNER_ROUTES = [
  "documents/index",
  "documents/[ownerId]/[kind]/index",
  "documents/[ownerId]/[kind]/send",
  "vehicles/board",
  "vehicles/new/[vehicleId]",
  "vehicles/[vehicleId]/index",
  "vehicles/[vehicleId]/edit",
  "vehicles/[vehicleId]/services",
  "vehicles/[vehicleId]/fares/[service]",
  "drivers/index",
  "drivers/new",
  "support/index",
  "support/new",
  "settings/profile",
  "settings/payout",
  "settings/fleet",
];
const MEMBER_ROUTES = [
  "(tabs)",
  "bookings/[bookingId]/index",
  "bookings/[bookingId]/end",
  "notifications",
  "settings/delete-account",
];

/** The routes that each role can open. When the current one closes, the first open one shows. */
export function RootStack({ role }: { role: Role | "none" | "signed_out" }): ReactNode {
  const groups = [
    { isOpen: role === "signed_out", names: ["(auth)/sign-in"] },
    { isOpen: role === "none", names: ["(auth)/profile-setup"] },
    { isOpen: role === "staff", names: ["(auth)/staff"] },
    { isOpen: role === "partner" || role === "driver", names: MEMBER_ROUTES },
    { isOpen: role === "partner", names: PARTNER_ROUTES },
    { isOpen: role !== "signed_out", names: ["sync"] },
  ];
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      {groups.map(({ isOpen, names }) => (
        <Stack.Protected key={names[0]} guard={isOpen}>
          {names.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      ))}
    </Stack>
  );
}
