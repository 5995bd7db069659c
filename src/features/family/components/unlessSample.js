import { useTranslation } from 'react-i18next';
import { Blank, Screen } from '#src/shared/components/index.js';
import { useAccount } from '#src/shared/hooks/index.js';

/** `RealScreen`, or for the sample account the reason why it has no family. `leave` is as for Screen. */
export const unlessSample = (RealScreen, leave) =>
  function CareScreen(props) {
    const { t } = useTranslation();
    const { account } = useAccount();
    if (!account.sample) return <RealScreen {...props} />;
    return (
      <Screen leave={leave} title={t('common.tabs.family')}>
        <Blank icon="family" title={t('family.sample.title')} text={t('family.sample.text')} />
      </Screen>
    );
  };
