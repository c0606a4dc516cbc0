import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts';
import {useFormat} from '../../i18n';
import {Banner, Dialog, Row, Section} from '../common';

/** Less than this would read as "0 MB", and isn't worth a row. */
const LEAST_BYTES = 500_000;

/** Frees the space that the audio of finished recitations takes. */
export function AudioSettings(): ReactElement | null {
  const {t} = useTranslation(['settings', 'common']);
  const format = useFormat();
  const {recitationAudio} = useServices();
  const [bytes, setBytes] = useState(0);
  const [step, setStep] = useState<'kept' | 'asking' | 'deleted' | 'failed'>(
    'kept',
  );

  useEffect(() => {
    recitationAudio.bytes().then(setBytes, () => setBytes(0));
  }, [recitationAudio]);

  function remove(): void {
    recitationAudio.remove().then(
      () => setStep('deleted'),
      () => setStep('failed'),
    );
  }

  if (bytes < LEAST_BYTES) {
    return null;
  }
  const size = format.megabytes(bytes);
  return (
    <Section title={t('audio.section')}>
      {step === 'deleted' ? (
        <Banner tone="good" icon="check" message={t('audio.deleted', {size})} />
      ) : (
        <Row
          icon="broom"
          title={t('audio.title')}
          detail={t('audio.detail', {size})}
          onPress={() => setStep('asking')}
        />
      )}
      {step === 'failed' && <Banner tone="bad" message={t('audio.failed')} />}
      <Dialog
        visible={step === 'asking'}
        title={t('audio.confirmTitle')}
        message={t('audio.confirmMessage')}
        action={{kind: 'danger', label: t('common:delete'), onPress: remove}}
        onClose={() => setStep('kept')}
      />
    </Section>
  );
}
