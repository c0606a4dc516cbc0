import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts';
import {useFormat} from '../../i18n';
import {ayahId, ayahWords, getSurah, isAyah} from '../../model/quran';
import type {Khatma} from '../../model/records/khatma';
import {
  DialogContent,
  NumberField,
  Overlay,
  Row,
  SurahPickerContent,
} from '../common';
import {QuranText} from '../MushafPage';

/** Enough of an ayah's opening to know it by. */
const OPENING_WORDS = 5;

export function PositionDialog({
  khatma,
  onClose,
}: {
  khatma: Khatma;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(['prayer', 'common']);
  const format = useFormat();
  const {khatmas} = useServices();
  const [place, setPlace] = useState({
    surah: khatma.nextSurah,
    ayah: khatma.nextAyah,
  });
  const [picking, setPicking] = useState(false);
  const {surah, ayah} = place;
  const valid = isAyah(surah, ayah);
  const title = t(`khatma.names.${khatma.kind}`);
  const stopPicking = (): void => setPicking(false);

  function save(): void {
    khatmas.setPosition(khatma.kind, place);
    onClose();
  }

  const form = (
    <DialogContent
      title={title}
      message={t('khatma.setPositionHelp')}
      action={{label: t('common:save'), disabled: !valid, onPress: save}}
      onClose={onClose}>
      <Row
        badge={format.number(surah)}
        title={format.surah(surah)}
        detail={t('common:surahPicker.title')}
        onPress={() => setPicking(true)}
      />
      <NumberField
        label={t('khatma.ayah')}
        value={ayah}
        min={1}
        max={getSurah(surah).ayahCount}
        onChange={number => setPlace({surah, ayah: number})}
      />
      <QuranText size={22}>
        {valid
          ? ayahWords(ayahId(surah, ayah)).slice(0, OPENING_WORDS).join(' ')
          : ' '}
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
