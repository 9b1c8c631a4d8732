import { router, useIsFocused, useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { BackHandler } from "react-native";

/** Goes back, or to Home when the screen was opened from a link or an alert. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Replaces Android's back button with `onBack` while the screen is focused. Null keeps the default. */
export function useBackHandler(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!onBack || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}

/** Wraps navigation that follows a slow call, so that it is skipped if the user has left the screen. */
export function useFocusedCallback(navigate: () => void): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigate();
  };
}

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Goes back without a question, once the input is saved. */
  leaveSaved(): void;
}

/** Asks before any navigation that would close a screen with unsaved input. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeScreen = useFocusedCallback(goBack);
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    leaveSaved() {
      isSavedRef.current = true;
      closeScreen();
    },
  };
}
