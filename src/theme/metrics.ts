export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, sheet: 20, bar: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 48,
  field: 52,
  smallIcon: 14,
  icon: 20,
  tabBarHeight: 70,
  railWidth: 80,
  authColumnWidth: 412,
  dialogWidth: 520,
  readingWidth: 680,
  tabletBreakpoint: 700,
};

export const shadows = {
  floating: '0 6px 20px rgba(26, 26, 46, 0.1)',
};

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const ANIMATION_DURATION_MS = 200;

/** Android's largest font scale. iOS would otherwise go on to 3.6. */
export const MAX_FONT_SCALE = 2;
