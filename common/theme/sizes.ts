export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const target = { minimum: 60, row: 72, callAction: 84 } as const;

export const motionMs = { quick: 150, usual: 250, slow: 400 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  headline: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  input: { fontSize: 20, lineHeight: 28, fontWeight: '400' },
  body: { fontSize: 18, lineHeight: 28, fontWeight: '400' },
  strong: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  small: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
} as const;

/** A window whose shorter side is at least this long is laid out as a tablet. */
export const TABLET_SHORT_SIDE = 600;
