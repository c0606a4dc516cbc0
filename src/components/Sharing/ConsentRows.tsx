import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {Dialog, SwitchRow} from '../common';

/** Agreeing shows what will be sent. Withdrawing takes one tap. */
export function ConsentRows(): ReactElement {
  const {t} = useTranslation('sharing');
  const {consent, sharing} = useServices();
  const {agreed, childAgreed, sampled} = useStore(consent.store);
  const [asking, setAsking] = useState(false);
  const standing = agreed ? (sampled ? 'sampled' : 'notSampled') : 'off';

  function decide(agrees: boolean): void {
    setAsking(false);
    consent.decide({agreed: agrees, childAgreed: false});
  }

  return (
    <>
      <SwitchRow
        icon="cloud-upload-outline"
        title={t('share.title')}
        detail={sharing.isSetUp && t(`share.${standing}`)}
        value={agreed}
        onChange={on => (on ? setAsking(true) : decide(false))}
      />
      <SwitchRow
        icon="account-child-outline"
        title={t('child.title')}
        detail={t('child.detail')}
        value={childAgreed}
        disabled={!agreed}
        onChange={on => consent.decide({agreed, childAgreed: on})}
      />
      <Dialog
        visible={asking}
        title={t('share.confirmTitle')}
        message={t('share.confirmMessage')}
        action={{label: t('share.confirm'), onPress: () => decide(true)}}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
