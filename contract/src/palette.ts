export type Palette = typeof light;

const light = {
  canvas: '#FFFFFF',
  ink: '#11181C',
  muted: '#58525F',
  card: '#ECE2F7',
  cardBorder: '#D8C6EE',
  /** Fields, choices and dialogs that sit on a card or over the page. */
  raised: '#FFFFFF',
  hairline: '#E2DEE8',
  /** Control edges and unlit chart bars: 3:1 on every ground. */
  outline: '#85759B',
  accent: '#7A1FD0',
  onAccent: '#FFFFFF',
  accentSoft: '#F4ECFD',
  /** Errors and destructive actions are rust, because red means "right". */
  warning: '#9A3412',
  warningSoft: '#FDF0E3',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  marker: '#FFFFFF',
  position1: '#1D4ED8',
  position2: '#5340D6',
  position3: '#A81C7D',
  position4: '#B91C1C',
  trackLeft: '#2563EB',
  trackMiddle: '#9333EA',
  trackRight: '#DC2626',
  /** Reactions in charts run from violet to amber, because blue and red mean left and right. */
  strongSupport: '#53149B',
  supportSome: '#8D4BDE',
  notFullPicture: '#736E7D',
  disagree: '#A96400',
  strongOppose: '#6E4000',
};

const dark: Palette = {
  canvas: '#151718',
  ink: '#ECEDEE',
  muted: '#ABA6B5',
  card: '#211A2E',
  cardBorder: '#3B2E55',
  raised: '#2B2340',
  hairline: '#2E3035',
  outline: '#8573A8',
  accent: '#C87DFF',
  onAccent: '#1B0A2B',
  accentSoft: '#2E2145',
  warning: '#FDBA74',
  warningSoft: '#36261A',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  marker: '#FFFFFF',
  position1: '#7FB2FF',
  position2: '#ABA2FF',
  position3: '#F08FD3',
  position4: '#FF8F8F',
  trackLeft: '#60A5FA',
  trackMiddle: '#B95CFF',
  trackRight: '#F87171',
  strongSupport: '#DAB0FF',
  supportSome: '#A776EC',
  notFullPicture: '#9994A5',
  disagree: '#D19632',
  strongOppose: '#F8CE78',
};

export const PALETTES = { light, dark } as const;
