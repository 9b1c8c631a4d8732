export const colors = {
  page: "#080810",
  card: "#0f0f1e",
  raised: "#13132a",
  text: "#f3f4f6",
  secondary: "#9ca3af",
  hint: "#8b93a3",
  primary: "#e09af7",
  onPrimary: "#2d0015",
  accent: "#8938d5",
  border: "rgba(137, 56, 213, 0.22)",
  controlBorder: "#6f5a94",
  track: "#2c2c44",
  good: "#34d399",
  warning: "#fbbf24",
  danger: "#f87171",
  plate: "#ffd60a",
  onPlate: "#0a0a0a",
  scrim: "rgba(4, 4, 10, 0.78)",
  tabBar: "rgba(19, 19, 42, 0.94)",
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  header: ["#2d0015", "#1c0038"],
  feature: ["#1c0b2a", "#0d0518"],
} as const;

export const tones = {
  good: { color: "good", background: "#10261f", icon: "checkmark-circle" },
  warning: { color: "warning", background: "#2a2110", icon: "alert-circle" },
  danger: { color: "danger", background: "#2d141a", icon: "close-circle" },
  pending: { color: "primary", background: "#211333", icon: "time" },
  neutral: { color: "secondary", background: "#191930", icon: "information-circle" },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { small: 8, control: 13, card: 16, feature: 18, tabBar: 28 } as const;

export const sizes = { touchTarget: 48, button: 52, tabBar: 68 } as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

// The line heights leave room for Devanagari's marks above and below the line.
export const typography = {
  display: { fontSize: 28, lineHeight: 38, fontWeight: "800" },
  title: { fontSize: 20, lineHeight: 29, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 21, fontWeight: "700" },
  caption: { fontSize: 14, lineHeight: 21, fontWeight: "400" },
  small: { fontSize: 12, lineHeight: 18, fontWeight: "500" },
} as const;
