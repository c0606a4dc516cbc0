import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {positionOf, type KhatmaKind} from '../../model/records/khatma';
import {lockedKhatma} from '../../services/prayer/khatmas';
import {spacing, themedStyles} from '../../theme';
import {
  AppText,
  Icon,
  LeadCard,
  Switch,
  Tappable,
  useIsShort,
  type IconName,
} from '../common';
import {KhatmaPlace} from './KhatmaPlace';
import {PositionDialog} from './PositionDialog';

/** One khatma at a time, the locked one first: its place, its lock, and the way to the other. */
export function KhatmaCard(): ReactElement {
  const {t} = useTranslation('prayer');
  const styles = useStyles();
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
              ink={khatma.locked ? 'good' : 'muted'}
              maxFontSizeMultiplier={1.2}>
              {t(khatma.locked ? 'khatma.locked' : 'khatma.unlocked')}
            </AppText>
          </View>
        }
      />
      <View style={short ? styles.linksBeside : styles.linksBelow}>
        <Link
          icon="pencil-outline"
          label={t('khatma.setPosition')}
          onPress={() => setSetting(true)}
        />
        <Link
          icon="swap-horizontal"
          label={t(`khatma.names.${other}`)}
          onPress={() => setKind(other)}
        />
      </View>
      {setting && (
        <PositionDialog khatma={khatma} onClose={() => setSetting(false)} />
      )}
    </LeadCard>
  );
}

function Link({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Icon name={icon} size={18} ink="good" />
      <AppText variant="label" ink="good">
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) => {
  const borderColor = `${colors.good}29`;
  return {
    wideCard: {
      flexDirection: 'row',
      gap: spacing.lg,
      paddingVertical: spacing.sm,
    },
    lock: {alignItems: 'center'},
    linksBelow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginBottom: -spacing.md,
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderColor,
    },
    linksBeside: {paddingStart: spacing.md, borderStartWidth: 1, borderColor},
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
    },
  };
});
