import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat, type Formats} from '../../i18n';
import {isSkip} from '../../model/prayer/course';
import type {Rakah, Slip} from '../../model/prayer/rakah';
import {ayahId, type AyahId} from '../../model/quran';
import {ayahAt} from '../../model/records/khatma';
import {AppText, Row} from '../common';

function describeSlip(
  slip: Slip,
  t: TFunction<'prayer'>,
  format: Formats,
): string {
  const [at, wentTo] = [ayahAt(slip.at), ayahAt(slip.wentTo)];
  const what = isSkip(at, wentTo)
    ? t('summary.skipped', {passage: format.cite(at, wentTo - 1)})
    : t('summary.slid', {at: format.cite(at), wentTo: format.cite(wentTo)});
  return slip.returned ? t('summary.returned', {slip: what}) : what;
}

function openingOf({joinedLate, fatihaComplete}: Rakah) {
  if (joinedLate) {
    return 'joinedLate';
  }
  return fatihaComplete ? 'fatihaComplete' : 'fatihaPartial';
}

interface RakahRowProps {
  rakah: Rakah;
  onOpen(ayah: AyahId): void;
}

export function RakahRow({rakah, onOpen}: RakahRowProps): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const {index, segments, slips, passedOver, silent} = rakah;
  if (silent) {
    return <Row number={index} title={t('summary.silent')} />;
  }

  const {surah, fromAyah} = segments[0] ?? {surah: 1, fromAyah: 1};
  const notes = [
    ...passedOver.map(passage => ({
      ink: 'warn' as const,
      text: t('summary.passedOver', {
        passage: format.cite(
          ayahId(passage.surah, passage.fromAyah),
          ayahId(passage.surah, passage.toAyah),
        ),
      }),
    })),
    ...slips.map(slip => ({
      ink: 'bad' as const,
      text: describeSlip(slip, t, format),
    })),
  ];
  return (
    <Row
      number={index}
      title={segments.map(format.passage).join('\n') || format.surah(1)}
      detail={
        <>
          {t(`summary.${openingOf(rakah)}`)}
          {notes.map(({ink, text}, place) => (
            <AppText key={place} variant="small" ink={ink}>
              {`\n${text}`}
            </AppText>
          ))}
        </>
      }
      onPress={() => onOpen(ayahId(surah, fromAyah))}
    />
  );
}
