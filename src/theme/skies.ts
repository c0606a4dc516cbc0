/** The colours of the drawn skyline, which are the same in every theme. */
export interface Sky {
  night: boolean;
  top: string;
  horizon: string;
  farDune: string;
  nearDune: string;
  /** The moon, the sun, the stars and the lit windows. */
  glow: string;
  text: string;
  softText: string;
  /** The ground of a button that stands on the sky. */
  glass: string;
}

export const DAY_SKY: Sky = {
  night: false,
  top: '#064E3B',
  horizon: '#2B7A38',
  farDune: '#1A6638',
  nearDune: '#0A4A33',
  glow: '#F8E7B0',
  text: '#FFFFFF',
  softText: '#EAFBE4',
  glass: '#FFFFFF1F',
};

export const NIGHT_SKY: Sky = {
  night: true,
  top: '#0F1D3A',
  horizon: '#2F5183',
  farDune: '#1F3860',
  nearDune: '#12213D',
  glow: '#F8E7B0',
  text: '#FFFFFF',
  softText: '#DCE5F5',
  glass: '#FFFFFF1F',
};

export function skyAt(time: Date): Sky {
  const hour = time.getHours();
  return hour >= 6 && hour < 18 ? DAY_SKY : NIGHT_SKY;
}
