import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {EmptyState, Row} from '../common';
import type {Filter} from './FilterBar';

const WAYS = [
  {kind: 'prayer', screen: 'Prayer', icon: 'mosque-outline', tone: 'good'},
  {
    kind: 'recitation',
    screen: 'Recite',
    icon: 'microphone-outline',
    tone: 'info',
  },
] as const;

/** An empty list, and the ways to fill it. */
export function NoSessions({filter}: {filter: Filter}): ReactElement {
  const {t} = useTranslation('record');
  const navigation = useNavigation();
  const ways = WAYS.filter(({kind}) => filter === 'all' || filter === kind);
  return (
    <View style={styles.rows}>
      <EmptyState
        icon="history"
        title={t(filter === 'all' ? 'empty' : `none.${filter}`)}
      />
      {ways.map(({kind, screen, ...look}) => (
        <Row
          key={kind}
          {...look}
          title={t(`begin.${kind}`)}
          detail={t(`begin.${kind}Help`)}
          onPress={() => navigation.navigate('Tabs', {screen})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({rows: {gap: spacing.sm}});
