import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import type {Sky} from '../../theme';

const WIDTH = 200;
const HEIGHT = 130;

const HALL = 'M52 130V92h6v-3h22v-9h60v9h22v3h6v38z';
const DOME =
  'M84 81c-9-15-1-29 11-36 7-4 12-7 14.3-12v-9h1.4v9c2.3 5 7.3 8 14.3 12 12 7 20 21 11 36z';
const SMALL_DOME =
  'M-9 90c-3-7 1-11 5-13.5 2-1 3-2 3.5-3.5v-4h1v4c.5 1.5 1.5 2.5 3.5 3.5 4 2.5 8 6.5 5 13.5z';
const MINARET =
  'M-5.5 130l1-56-3-4v-3h3.5l.5-22-3-4v-3h3.5v-9h-1.2L0 12l4.2 17H3v9h3.5v3l-3 4 .5 22h3.5v3l-3 4 1 56z';
const PALM =
  'M14 130c3-13 4-25 3-37-5 1-9 5-11 10 0-6 3-11 8-13-4-1-9 0-13 3 3-5 8-7 14-6-2-3-5-5-9-5 5-2 10 0 12 4 2-4 6-6 11-5-4 1-7 3-8 6 5-1 10 1 13 6-4-3-8-3-12-3 4 2 7 7 7 12-2-4-5-8-9-9 2 12 2 25 0 37z';
const ARCH = 'M-3.5 0v-8c0-2.5 2-4 3.5-5.5 1.5 1.5 3.5 3 3.5 5.5v8z';
const CRESCENT = 'M1-10A10 10 0 1 0 9 4.4 8.25 8.25 0 0 1 1-10z';

/** A mosque and a palm under the moon or the sun. */
export function Mosque({sky, width}: {sky: Sky; width: number}): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <G transform="translate(77 21)" fill={sky.glow}>
        <Circle r={21} opacity={0.04} />
        <Circle r={15} opacity={0.07} />
        {sky.night ? <Path d={CRESCENT} /> : <Circle r={10} />}
      </G>
      <G fill={sky.nearDune}>
        <Path d={HALL} />
        <Path d={DOME} />
        <Path d={PALM} />
        {[69, 151].map(x => (
          <Path key={x} d={SMALL_DOME} transform={`translate(${x} 0)`} />
        ))}
        {[46, 174].map(x => (
          <Path key={x} d={MINARET} transform={`translate(${x} 0)`} />
        ))}
      </G>
      <G fill={sky.glow} opacity={sky.night ? 0.85 : 0.4}>
        <Path d={ARCH} transform="translate(110 114) scale(1.7)" />
        {[66, 79, 92, 128, 141, 154].map(x => (
          <Path key={x} d={ARCH} transform={`translate(${x} 112) scale(.85)`} />
        ))}
        {[46, 174].map(x => (
          <Path
            key={x}
            d={ARCH}
            transform={`translate(${x} 60) scale(.4 .55)`}
          />
        ))}
      </G>
    </Svg>
  );
}
