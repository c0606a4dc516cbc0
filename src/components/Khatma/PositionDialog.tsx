import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts';
import {useFormat} from '../../i18n';
import {pastFatiha} from '../../model/prayer/khatmaMove';
import {refOf, type AyahRef} from '../../model/prayer/rakah';
import {
  ayahId,
  ayahWords,
  getAyah,
  getJuz,
  getSurah,
  isAyah,
  JUZ_COUNT,
} from '../../model/quran';
import type {Khatma} from '../../model/records/khatma';
import {spacing} from '../../theme';
import {
  DialogContent,
  NumberField,
  Overlay,
  Row,
  SurahPickerContent,
  useIsShort,
} from '../common';
import {QuranText} from '../MushafPage';

/** Enough of an ayah's opening to know it by. */
const OPENING_WORDS = 5;

interface Draft extends AyahRef {
  /** What was typed for the juz, for as long as it is none. */
  badJuz?: number;
}

export function PositionDialog({
  khatma,
  onClose,
}: {
  khatma: Khatma;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(['prayer', 'common']);
  const format = useFormat();
  const short = useIsShort();
  const {khatmas} = useServices();
  const [place, setPlace] = useState<Draft>({
    surah: khatma.nextSurah,
    ayah: khatma.nextAyah,
  });
  const [picking, setPicking] = useState(false);
  const {surah, ayah, badJuz} = place;
  const valid = isAyah(surah, ayah) && badJuz === undefined;
  const chosen = ayahId(surah, isAyah(surah, ayah) ? ayah : 1);
  const title = t(`khatma.names.${khatma.kind}`);
  const stopPicking = (): void => setPicking(false);

  function goToJuz(juz: number): void {
    setPlace(
      juz >= 1 && juz <= JUZ_COUNT
        ? refOf(pastFatiha(getJuz(juz).firstAyah))
        : {...place, badJuz: juz},
    );
  }

  function save(): void {
    khatmas.setPosition(khatma.kind, {surah, ayah});
    onClose();
  }

  const form = (
    <DialogContent
      title={title}
      message={short ? undefined : t('khatma.setPositionHelp')}
      action={{label: t('common:save'), disabled: !valid, onPress: save}}
      onClose={onClose}>
      <Row
        number={surah}
        title={format.surah(surah)}
        detail={t('common:surahPicker.title')}
        onPress={() => setPicking(true)}
      />
      <View style={styles.numbers}>
        <NumberField
          label={t('khatma.ayah')}
          value={ayah}
          min={1}
          max={getSurah(surah).ayahCount}
          onChange={number => setPlace({surah, ayah: number})}
          style={styles.number}
        />
        <NumberField
          label={t('khatma.juz')}
          value={badJuz ?? getAyah(chosen).juz}
          min={1}
          max={JUZ_COUNT}
          onChange={goToJuz}
          style={styles.number}
        />
      </View>
      <QuranText size={22}>
        {valid ? ayahWords(chosen).slice(0, OPENING_WORDS).join(' ') : ' '}
      </QuranText>
    </DialogContent>
  );
  const surahs = (
    <SurahPickerContent
      value={surah}
      onChange={number =>
        number !== surah && setPlace({surah: number, ayah: 1})
      }
      onClose={stopPicking}
    />
  );
  // The list takes the form's place: one modal over another confuses screen readers.
  return (
    <Overlay
      visible
      tall={picking}
      label={title}
      onClose={picking ? stopPicking : onClose}>
      {picking ? surahs : form}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  numbers: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  number: {flex: 1},
});
