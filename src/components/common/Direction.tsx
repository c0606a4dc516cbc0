import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {useDirection, type ReadingDirection} from '../../i18n';

interface DirectionProps extends ViewProps {
  /** The interface's own, unless given. */
  direction?: ReadingDirection;
}

/** A view that lays out its children in one direction, whatever its parents do. */
export function Direction({
  direction,
  style,
  ...view
}: DirectionProps): ReactElement {
  const ofInterface = useDirection();
  const dir = direction ?? ofInterface;
  // Phones read the style, and react-native-web the `dir` property.
  return <View {...{...view, dir}} style={[style, {direction: dir}]} />;
}
