export type Tone =
  'neutral' | 'indigo' | 'green' | 'coral' | 'teal' | 'amber' | 'red';

export interface ToneColors {
  foreground: string;
  background: string;
}

/** The same in both themes. */
export const brandColors = {
  navy: '#1A1A2E',
  gold: '#FFD700',
  white: '#FFFFFF',
  live: '#D92D35',
  gradientTop: '#FFF176',
  gradientMiddle: '#FFF9C4',
};

export const lightColors = {
  background: '#FAF9F5',
  surface: '#FFFFFF',
  fill: '#F3F1EA',
  border: '#E9E7DF',
  controlBorder: '#D3D0C4',
  /** A checkbox, radio button or switch that is off. Its contrast with `surface` is over 3:1. */
  unchecked: '#8E8C84',
  floatingSurface: '#FFFFFF',
  text: '#1A1A2E',
  secondaryText: '#5F6072',
  primary: '#1A1A2E',
  onPrimary: '#FFFFFF',
  iconOnPrimary: '#FFD700',
  accent: '#FFD700',
  onAccent: '#1A1A2E',
  highlight: '#FFF9C4',
  chartAccent: '#C28500',
  inverseSurface: '#1A1A2E',
  onInverse: '#FFFFFF',
  secondaryOnInverse: '#CFD0DC',
  scrim: 'rgba(18, 18, 23, 0.5)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#121217',
  surface: '#1E1E26',
  fill: '#2A2A34',
  border: '#2E2E39',
  controlBorder: '#464655',
  unchecked: '#77788A',
  // A shadow is invisible here, so a lighter colour separates it from the cards below.
  floatingSurface: '#30303C',
  text: '#F5F5F7',
  secondaryText: '#A9AAB8',
  primary: '#FFD700',
  onPrimary: '#1A1A2E',
  iconOnPrimary: '#1A1A2E',
  highlight: '#3D3510',
  chartAccent: '#F2B300',
  inverseSurface: '#292845',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const lightTones: Record<Tone, ToneColors> = {
  neutral: { foreground: '#5F6072', background: '#F3F1EA' },
  indigo: { foreground: '#4338CA', background: '#E8E9FF' },
  green: { foreground: '#15703F', background: '#DFF5E7' },
  coral: { foreground: '#B93815', background: '#FFE9E0' },
  teal: { foreground: '#0E6C80', background: '#DCF3F7' },
  amber: { foreground: '#8A5A00', background: '#FFF1C7' },
  red: { foreground: '#C0262D', background: '#FDE7E7' },
};

export const darkTones: Record<Tone, ToneColors> = {
  neutral: { foreground: '#A9AAB8', background: '#2A2A34' },
  indigo: { foreground: '#B4B8FF', background: '#282A52' },
  green: { foreground: '#7FDCA4', background: '#173524' },
  coral: { foreground: '#FFAE94', background: '#45231A' },
  teal: { foreground: '#7ED6E8', background: '#14353D' },
  amber: { foreground: '#FFD666', background: '#3D3010' },
  red: { foreground: '#FF9A9E', background: '#451C1F' },
};
