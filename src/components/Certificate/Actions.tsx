import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts';
import {mistakenWords} from '../../model/memorisation/mistakes';
import type {RecitationSession} from '../../model/memorisation/session';
import {spacing} from '../../theme';
import {Button, SideButton, useIsShort} from '../common';

export function Actions({session}: {session: RecitationSession}): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const navigation = useNavigation();
  const {recitation} = useServices();
  const compact = useIsShort();
  const count = mistakenWords(session).length;

  function reciteAgain(): void {
    // An old certificate mustn't switch off what keeps a child's voice on the phone.
    const isChild = session.isChild || recitation.setup.getState().isChild;
    recitation.choose({...session, isChild});
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Recite'}));
    navigation.navigate('Recitation');
  }

  return count > 0 ? (
    <View style={styles.actions}>
      <SideButton
        icon="refresh"
        label={t('certificate.again')}
        onPress={reciteAgain}
      />
      <Button
        compact={compact}
        label={t('certificate.goOver', {count})}
        onPress={() => navigation.navigate('MistakeReview', {id: session.id})}
        style={styles.button}
      />
    </View>
  ) : (
    <View style={styles.actions}>
      <Button
        compact={compact}
        kind={session.score === null ? 'primary' : 'secondary'}
        label={t('certificate.again')}
        onPress={reciteAgain}
        style={styles.button}
      />
      <Button
        compact={compact}
        kind={session.score === null ? 'secondary' : 'primary'}
        label={t('common:done')}
        onPress={() => navigation.goBack()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
