import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { type ColorName, colors } from "@/constants/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, color = "primary", size = 22 }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
