import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import type {PageGeometry} from './geometry';
import {
  illumination,
  ruledBorder,
  UNITS_PER_EM,
  type Design,
} from './ornaments';

interface OrnamentProps {
  design: Design;
  /** Its centre. */
  x: number;
  y: number;
  em: number;
}

export function Ornament({design, x, y, em}: OrnamentProps): ReactElement {
  const {page} = useTheme();
  const width = (design.width * em) / UNITS_PER_EM;
  const height = (design.height * em) / UNITS_PER_EM;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-design.width / 2} ${-design.height / 2} ${design.width} ${design.height}`}
      style={[styles.ornament, {left: x - width / 2, top: y - height / 2}]}>
      {design.layers.map(({path, fill, stroke, weight, ...look}, index) => (
        <Path
          key={index}
          {...look}
          d={path}
          fill={fill ? page[fill] : 'none'}
          stroke={stroke && page[stroke]}
          strokeWidth={weight}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

export const PageBorder = memo(function Border({
  geometry,
}: {
  geometry: PageGeometry;
}): ReactElement | null {
  const {border, width, height, em} = geometry;
  if (border === 'none') {
    return null;
  }
  const draw = border === 'ruled' ? ruledBorder : illumination;
  return (
    <Ornament
      design={draw(Math.round((height / em) * UNITS_PER_EM))}
      x={width / 2}
      y={height / 2}
      em={em}
    />
  );
});

const styles = StyleSheet.create({ornament: {position: 'absolute'}});
