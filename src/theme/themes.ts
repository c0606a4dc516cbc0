export const THEME_NAMES = ['paper', 'light', 'dark'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type Tone = 'good' | 'bad' | 'warn' | 'info' | 'neutral';

/** The colours that text and icons take. Each reads on the ground, a row and the lead card. */
export type Ink = Tone | 'text' | 'soft' | 'muted' | 'deep';

export interface Theme {
  name: ThemeName;
  dark: boolean;
  colors: Record<Ink, string> & {
    ground: string;
    /** Rows, dialogs and the tab bar. */
    surface: string;
    /** The lead card, and the discs behind icons. */
    card: string;
    /** A faint dividing line. */
    line: string;
    /** The same on the lead card. */
    cardLine: string;
    /** The edge of a control, which must be seen. */
    outline: string;
    primary: string;
    danger: string;
    onPrimary: string;
    ring: string;
    scrim: string;
  };
  /** The ground under each tone's ink, in chips and banners. */
  washes: Record<Tone, string>;
  shadows: {row: string; raised: string};
  page: {
    paper: string;
    ink: string;
    /** Words that are only context. */
    faded: string;
    ornament: string;
    /** The ayahs' numbers and the signs: the ornament's gold, deep enough to read. */
    marker: string;
    ornamentWash: string;
    /** The field of the two opening pages' illumination, and the lines on it. */
    lapis: string;
    gilt: string;
    green: string;
    red: string;
    amber: string;
    grey: string;
    /** Behind the current word. */
    wash: string;
  };
}

const light: Theme = {
  name: 'light',
  dark: false,
  colors: {
    text: '#242424',
    soft: '#464646',
    muted: '#5D6470',
    deep: '#064E3B',
    good: '#236E28',
    bad: '#B91C1C',
    warn: '#8A4B00',
    info: '#29476F',
    neutral: '#4B5563',
    ground: '#F0FDF4',
    surface: '#FFFFFF',
    card: '#E1FFD1',
    line: '#D7E7DB',
    cardLine: '#236E2829',
    outline: '#7C8A80',
    primary: '#2E7D32',
    danger: '#B91C1C',
    onPrimary: '#FFFFFF',
    ring: '#2C9B28',
    scrim: '#0E1726A6',
  },
  washes: {
    good: '#D9F3D6',
    bad: '#FDE5E3',
    warn: '#FDEFCE',
    info: '#E1EAF7',
    neutral: '#E5EEE8',
  },
  shadows: {row: '0 1px 4px #064E3B14', raised: '0 8px 24px #064E3B24'},
  page: {
    paper: '#FFFFFF',
    ink: '#1C1B18',
    faded: '#757571',
    ornament: '#9A7B2E',
    marker: '#7D5D10',
    ornamentWash: '#F6F1E3',
    lapis: '#1F3860',
    gilt: '#DCC382',
    green: '#1B7A2B',
    red: '#B91C1C',
    amber: '#9A5400',
    grey: '#5F6571',
    wash: '#DDF5DA',
  },
};

const paper: Theme = {
  name: 'paper',
  dark: false,
  colors: {
    ...light.colors,
    text: '#26231C',
    soft: '#494437',
    muted: '#665F4E',
    neutral: '#575141',
    ground: '#F6F0DF',
    surface: '#FFFDF6',
    card: '#E7F4D2',
    line: '#E4DAC0',
    outline: '#8C8266',
  },
  washes: {
    good: '#DFEDCF',
    bad: '#F9E1D8',
    warn: '#F8E7BF',
    info: '#E2E7EC',
    neutral: '#EDE5CF',
  },
  shadows: {row: '0 1px 4px #5C47141A', raised: '0 8px 24px #3D300E29'},
  page: {
    ...light.page,
    paper: '#FBF6E9',
    faded: '#77705E',
    ornamentWash: '#F1E8CF',
    wash: '#DFF0D0',
  },
};

const dark: Theme = {
  name: 'dark',
  dark: true,
  colors: {
    ...light.colors,
    text: '#E9E6DC',
    soft: '#C8CBD0',
    muted: '#A3AEBF',
    deep: '#BFEFC9',
    good: '#6FD58A',
    bad: '#FF8A80',
    warn: '#F2C063',
    info: '#A6C5F2',
    neutral: '#B9C2D0',
    ground: '#0E1726',
    surface: '#18243A',
    card: '#16362F',
    line: '#2A3850',
    cardLine: '#6FD58A29',
    outline: '#7686A0',
    ring: '#6FD58A',
    scrim: '#03060CBF',
  },
  washes: {
    good: '#173A2F',
    bad: '#3D232C',
    warn: '#3A3122',
    info: '#1D3252',
    neutral: '#232F46',
  },
  shadows: {row: '0 1px 4px #00000040', raised: '0 8px 24px #00000066'},
  page: {
    paper: '#0E1726',
    ink: '#E9E6DC',
    faded: '#768296',
    ornament: '#C9AE6B',
    marker: '#DCC382',
    ornamentWash: '#1F252E',
    lapis: '#16284A',
    gilt: '#A8914F',
    green: '#6FD58A',
    red: '#FF8A80',
    amber: '#F2C063',
    grey: '#A3AEBF',
    wash: '#1E4236',
  },
};

export const THEMES: Record<ThemeName, Theme> = {paper, light, dark};
