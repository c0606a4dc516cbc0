import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useFormat} from '../../i18n';
import {IconButton, Ring, Row, type RowProps, Section} from '../common';

const LOOKS = {
  absent: {icon: 'cloud-off-outline', tone: 'neutral'},
  memory: {icon: 'memory', tone: 'neutral'},
  wifi: {icon: 'wifi-off', tone: 'info'},
  downloading: {icon: 'download', tone: 'good'},
  ready: {icon: 'check-decagram-outline', tone: 'good'},
  failed: {icon: 'alert-circle-outline', tone: 'warn'},
} satisfies Record<string, Pick<RowProps, 'icon' | 'tone'>>;

export function EngineSettings(): ReactElement {
  const {t} = useTranslation(['sharing', 'common']);
  const format = useFormat();
  const {engine} = useServices();
  const {status, lacks, bytes, totalBytes, version} = useStore(engine.store);

  const state = status === 'ineligible' ? (lacks ?? 'memory') : status;
  const partway =
    totalBytes > 0 && (state === 'downloading' || state === 'wifi');
  const total = format.megabytes(totalBytes);
  const size = format.facts(
    partway && t('engine.share', {done: Math.floor(bytes / 1e6), total}),
    state === 'ready' && format.facts(total, t('engine.version', {version})),
  );

  return (
    <Section title={t('engine.title')}>
      <Row
        {...LOOKS[state]}
        title={t(`engine.${state}.title`)}
        detail={`${t(`engine.${state}.detail`)}\n${size}`.trim()}
        trailing={
          partway ? (
            <Ring
              size={56}
              progress={bytes / totalBytes}
              figure={format.percent(Math.floor((100 * bytes) / totalBytes))}
              label={t('engine.progress')}
            />
          ) : (
            state === 'failed' && (
              <IconButton
                icon="refresh"
                label={t('common:tryAgain')}
                onPress={engine.retry}
              />
            )
          )
        }
      />
    </Section>
  );
}
