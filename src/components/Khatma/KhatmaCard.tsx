import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {positionOf, type KhatmaKind} from '../../model/records/khatma';
import {lockedKhatma} from '../../services/prayer/khatmas';
import {spacing} from '../../theme';
import {AppText, CardLinks, LeadCard, Switch, useIsShort} from '../common';
import {KhatmaPlace} from './KhatmaPlace';
import {PositionDialog} from './PositionDialog';

/** One khatma at a time, the locked one first: its place, its lock, and the way to the other. */
export function KhatmaCard(): ReactElement {
  const {t} = useTranslation('prayer');
  const short = useIsShort();
  const {khatmas} = useServices();
  const both = useStore(khatmas.store);
  const [kind, setKind] = useState<KhatmaKind>(
    lockedKhatma(both)?.kind ?? 'tarawih',
  );
  const [setting, setSetting] = useState(false);
  const khatma = both[kind];
  const other = kind === 'tarawih' ? 'qiyam' : 'tarawih';

  return (
    <LeadCard style={short && styles.wideCard}>
      <KhatmaPlace
        caption={t(`khatma.names.${kind}`)}
        ayah={positionOf(khatma)}
        note={
          khatma.completions > 0
            ? t('khatma.completions', {count: khatma.completions})
            : undefined
        }
        trailing={
          <View style={styles.lock}>
            <Switch
              label={t('khatma.lock')}
              value={khatma.locked}
              onChange={on => khatmas.lock(on ? kind : null)}
            />
            <AppText
              aria-hidden
              variant="caption"
              ink={khatma.locked ? 'good' : 'muted'}>
              {t(khatma.locked ? 'khatma.locked' : 'khatma.unlocked')}
            </AppText>
          </View>
        }
      />
      <CardLinks
        beside={short}
        links={[
          {
            icon: 'pencil-outline',
            label: t('khatma.setPosition'),
            onPress: () => setSetting(true),
          },
          {
            icon: 'swap-horizontal',
            label: t(`khatma.names.${other}`),
            onPress: () => setKind(other),
          },
        ]}
      />
      {setting && (
        <PositionDialog khatma={khatma} onClose={() => setSetting(false)} />
      )}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  wideCard: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lock: {alignItems: 'center'},
});
