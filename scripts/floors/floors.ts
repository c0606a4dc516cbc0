export interface Figure {
  suite: string;
  name: string;
  /** Null when the suite made no observation of it. */
  value: number | null;
  sign: '≥' | '≤';
}

/** The worst that each figure may be, by suite and name. */
export type Floors = Record<string, Record<string, number>>;

/** One line for each floor that the figures don't hold. */
export function brokenFloors(figures: Figure[], floors: Floors): string[] {
  return Object.entries(floors).flatMap(([suite, named]) =>
    Object.entries(named).flatMap(([name, floor]) => {
      const figure = figures.find(f => f.suite === suite && f.name === name);
      if (!figure || figure.value === null) {
        return `${suite}, ${name}: not measured`;
      }
      const {value, sign} = figure;
      const holds = sign === '≥' ? value >= floor : value <= floor;
      return holds
        ? []
        : `${suite}, ${name}: ${value.toFixed(2)}, but must be ${sign} ${floor}`;
    }),
  );
}
