import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {
  AppText,
  Button,
  Card,
  HeroScreen,
  Segmented,
  SwitchRow,
} from '../components/common';
import {RangeCard} from '../components/Recite/RangeCard';
import {UnsavedBanner} from '../components/Record/StorageBanner';
import {useServices} from '../contexts';
import type {Passage} from '../model/memorisation/range';
import {STRICTNESSES} from '../model/memorisation/session';
import type {TabScreenProps} from '../navigation/routes';
import {spacing} from '../theme';

export function ReciteScreen({
  navigation,
}: TabScreenProps<'Recite'>): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const {recitation} = useServices();
  const setup = useStore(recitation.setup);
  /** What has been typed, for as long as it is no range. */
  const [draft, setDraft] = useState<Passage | null>(null);
  useFocusEffect(useCallback(() => setDraft(null), []));

  return (
    <HeroScreen
      title={t('common:tabs.Recite')}
      subtitle={t('setup.subtitle')}
      lead={
        <RangeCard
          chosen={setup}
          draft={draft}
          onChange={typed => setDraft(recitation.choose(typed) ? null : typed)}
        />
      }>
      <Button
        icon="microphone"
        label={t('setup.start')}
        disabled={draft !== null}
        onPress={() => navigation.navigate('Recitation')}
      />
      <UnsavedBanner />
      <View style={styles.options}>
        <Card style={styles.strictness}>
          <AppText variant="label" ink="muted">
            {t('setup.strictness')}
          </AppText>
          <Segmented
            label={t('setup.strictness')}
            options={STRICTNESSES.map(value => ({
              value,
              label: t(`strictness.${value}`),
            }))}
            value={setup.strictness}
            onChange={strictness => recitation.choose({strictness})}
          />
          <AppText variant="small" ink="muted" centred>
            {t(`setup.strictnessHelp.${setup.strictness}`)}
          </AppText>
        </Card>
        <SwitchRow
          icon="hand-back-right-outline"
          title={t('setup.block')}
          detail={t('setup.blockHelp')}
          value={setup.blockUntilCorrected}
          onChange={on => recitation.choose({blockUntilCorrected: on})}
        />
        <SwitchRow
          icon="human-child"
          title={t('setup.child')}
          detail={t('setup.childHelp')}
          value={setup.isChild}
          onChange={isChild => recitation.choose({isChild})}
        />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
  strictness: {gap: spacing.sm, padding: spacing.md},
});
