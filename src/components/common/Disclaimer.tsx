import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function Disclaimer(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="information-outline" ink="muted" size={18} />
      <AppText variant="small" ink="muted" style={styles.words}>
        {t('disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  words: {flex: 1},
});
