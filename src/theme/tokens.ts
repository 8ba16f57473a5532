export const lightColors = {
  page: '#f5f3ee',
  card: '#fbfaf6',
  inset: '#ece8de',
  border: '#e0dbcf',
  outline: '#7d828d',
  scrim: '#1c1e24a6',
  text: '#3b3f4a',
  quiet: '#585f6c',
  link: '#1b4f72',
  onLink: '#fbfaf6',
  main: '#3b3f4a',
  onMain: '#f5f3ee',
  hero: '#3b3f4a',
  onHero: '#f5f3ee',
  onHeroQuiet: '#d3d0c8',
  heroOutline: '#9a9da5',
  good: '#1d6b3e',
  goodTint: '#e6f3ec',
  attention: '#8a5212',
  attentionTint: '#f8ead6',
  bad: '#a63a26',
  badTint: '#fce8e0',
  quietTint: '#ece8de',
  accent: '#c47b2b',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  page: '#17191e',
  card: '#21242b',
  inset: '#2b2f38',
  border: '#363a44',
  outline: '#868b96',
  scrim: '#000000b3',
  text: '#ece9e1',
  quiet: '#adb1ba',
  link: '#8fc1e3',
  onLink: '#10222f',
  main: '#ece9e1',
  onMain: '#21242b',
  hero: '#343945',
  onHero: '#f5f3ee',
  onHeroQuiet: '#d3d0c8',
  heroOutline: '#9a9da5',
  good: '#8ad4a6',
  goodTint: '#1a3226',
  attention: '#ecbe7f',
  attentionTint: '#3a2c17',
  bad: '#f3a594',
  badTint: '#40221c',
  quietTint: '#2b2f38',
  accent: '#dd9a4e',
};

/** A state that has both a text colour and a tint behind it. */
export type Tone = 'good' | 'attention' | 'bad' | 'quiet';

/** On the hero card, youngest band first. */
export const ageBandColors = ['#f5f3ee', '#e3b26f', '#e8945a', '#ef8271'];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { card: 14, hero: 16, sheet: 20, round: 999 };
export const TOUCH_SIZE = 48;
export const WIDEST_PHONE = 448;
