import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing, themedStyles} from '../../theme';
import {Direction} from './Direction';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose(): void;
  /** Takes the height that there is, for a long list. */
  tall?: boolean;
  children: ReactNode;
}

/** A centred panel over a dimmed screen, clear of the keyboard. A tap outside or Back closes it. */
export function Overlay({
  visible,
  label,
  onClose,
  tall,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      animationType={still ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Direction
          style={[styles.room, {marginTop: top, marginBottom: bottom}]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, tall && styles.tall]}>
            {children}
          </View>
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.ground,
    boxShadow: shadows.raised,
  },
  tall: {flex: 1, maxHeight: 720},
}));
