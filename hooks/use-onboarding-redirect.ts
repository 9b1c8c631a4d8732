import { router } from "expo-router";
import { useEffect, useRef } from "react";
import type { Role } from "@/types/accounts";

/** Leads a new partner from Profile setup to their documents. `role` is undefined while loading. */
export function useOnboardingRedirect(role: Role | null | undefined): void {
  const previousRole = useRef(role);
  useEffect(() => {
    if (role === undefined) return;
    if (previousRole.current === null && role === "partner") router.navigate("/documents");
    previousRole.current = role;
  }, [role]);
}
