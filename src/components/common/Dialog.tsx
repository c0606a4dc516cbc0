import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Overlay} from './Overlay';
import {useIsShort} from './room';

interface DialogProps {
  title: string;
  message?: string;
  /** The button beside Cancel. */
  action: ButtonProps;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  ...dialog
}: DialogProps & {visible: boolean}): ReactElement {
  return (
    <Overlay visible={visible} label={dialog.title} onClose={dialog.onClose}>
      <DialogContent {...dialog} />
    </Overlay>
  );
}

export function DialogContent({
  title,
  message,
  action,
  onClose,
  children,
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  const short = useIsShort();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, short && styles.slim]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? <AppText ink="soft">{message}</AppText> : null}
      {children}
      <View style={styles.buttons}>
        <Button
          compact
          kind="secondary"
          label={t('cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button compact {...action} style={styles.button} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.xl},
  slim: {gap: 6, paddingVertical: spacing.md},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  button: {flexGrow: 1, flexShrink: 1, minWidth: '40%'},
});
