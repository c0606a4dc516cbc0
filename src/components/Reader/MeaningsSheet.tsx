import BottomSheet, {useBottomSheet} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../i18n';
import {getPageOutline, type AyahId} from '../../model/quran';
import {ayahMeaning} from '../../model/quran/meanings';
import {
  COLUMN_WIDTH,
  radii,
  spacing,
  themedStyles,
  typography,
} from '../../theme';
import {AppText, Direction, IconButton, Tappable} from '../common';
import {useAndroidBack} from './useAndroidBack';

interface MeaningsSheetProps {
  /** How high it first rises. */
  height: number;
  pages: number[];
  markedAyah: AyahId | null;
  onPressAyah(ayah: AyahId): void;
  onClose(): void;
}

function ayahsOf(page: number): AyahId[] {
  const {firstAyah, ayahCount} = getPageOutline(page);
  return Array.from({length: ayahCount}, (_, index) => firstAyah + index);
}

/** The English meanings of the ayahs in view. The page above it can still be tapped and turned. */
export function MeaningsSheet({
  height,
  onClose,
  ...list
}: MeaningsSheetProps): ReactElement {
  const styles = useStyles();
  const heights = useMemo(() => [height, '100%'], [height]);
  // Too much at first, so that the last ayah can be scrolled to while the sheet is still rising.
  const [sunk, setSunk] = useState(useWindowDimensions().height);
  useAndroidBack(onClose);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={heights}
      enableDynamicSizing={false}
      enablePanDownToClose
      // The list scrolls at either height, and the handle moves the sheet.
      enableContentPanningGesture={false}
      backgroundComponent={null}
      handleComponent={Handle}
      onChange={(_, position) => setSunk(position)}
      onClose={onClose}
      style={styles.sheet}>
      <Meanings key={`${list.pages} ${height}`} {...list} sunk={sunk} />
    </BottomSheet>
  );
}

function Handle(): ReactElement {
  const {t} = useTranslation(['mushaf', 'common']);
  const styles = useStyles();
  const sheet = useBottomSheet();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      <View style={[styles.column, styles.heading]}>
        <View style={styles.names}>
          <AppText role="heading" variant="strong">
            {t('meanings.title')}
          </AppText>
          <AppText variant="caption" ink="muted">
            {t('meanings.credit')}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('common:close')}
          onPress={() => sheet.close()}
        />
      </View>
    </View>
  );
}

interface MeaningsProps extends Omit<MeaningsSheetProps, 'height' | 'onClose'> {
  /** How much of the list lies below the screen's edge, since a sheet is always as tall as it can rise. */
  sunk: number;
}

function Meanings({
  pages,
  markedAyah,
  onPressAyah,
  sunk,
}: MeaningsProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const [tops, setTops] = useState<Record<AyahId, number | undefined>>({});
  const markedTop = markedAyah === null ? undefined : tops[markedAyah];

  const showMarked = useCallback(() => {
    if (markedTop !== undefined) {
      list.current?.scrollTo({y: markedTop - spacing.sm, animated: false});
    }
  }, [markedTop]);
  useEffect(showMarked, [showMarked]);

  return (
    <ScrollView
      ref={list}
      onLayout={showMarked}
      onContentSizeChange={showMarked}
      contentContainerStyle={{paddingBottom: sunk}}>
      <View style={[styles.column, styles.list]}>
        {pages.flatMap(ayahsOf).map(ayah => (
          <Tappable
            key={ayah}
            onPress={() => onPressAyah(ayah)}
            onLayout={({nativeEvent: {layout}}) =>
              setTops(known => ({...known, [ayah]: layout.y}))
            }
            style={[styles.ayah, ayah === markedAyah && styles.marked]}>
            <AppText variant="label" ink="good">
              {format.ayah(ayah)}
            </AppText>
            <Direction direction="ltr">
              <AppText
                language="en"
                accessibilityLanguage="en"
                style={styles.meaning}>
                {ayahMeaning(ayah)}
              </AppText>
            </Direction>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors, shadows, washes}) => ({
  sheet: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.line}, ${shadows.raised}`,
  },
  handle: {borderBottomWidth: 1, borderColor: colors.line},
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.sm + spacing.md,
    paddingEnd: spacing.xs,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  list: {padding: spacing.sm, backgroundColor: colors.surface},
  ayah: {gap: spacing.xs, padding: spacing.md, borderRadius: radii.row},
  marked: {backgroundColor: washes.neutral},
  // Sora lacks the ḥ, ṣ and ʿ of the translation's names. Readex Pro has them.
  meaning: {fontFamily: typography.ar.body.fontFamily},
}));
