import { useTranslation } from 'react-i18next';
import { Blank, Button, Screen } from '#src/shared/components/index.js';
import { ChooseDevice } from '../components/ChooseDevice.js';
import { EarlierImports } from '../components/EarlierImports.js';
import { OwnExport } from '../components/OwnExport.js';
import { Preview } from '../components/Preview.js';
import { Reading } from '../components/Reading.js';
import { useImport } from '../hooks/useImport.js';

function Done({ count, cancel, navigation }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('data.import.startExperiment')} onPress={() => navigation.popTo('NewExperiment')} />
      <Button kind="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen leave="close" title={t('data.import.title')} footer={footer}>
      <Blank
        icon="check"
        title={count > 0 ? t('data.import.done', { count }) : t('data.import.nothingNew')}
        text={t(count > 0 ? 'data.import.doneText' : 'data.import.nothingNewText')}
      />
      <EarlierImports onUndone={cancel} />
    </Screen>
  );
}

const STEPS = { choose: ChooseDevice, reading: Reading, preview: Preview, done: Done, ownExport: OwnExport };

export function ImportScreen({ navigation }) {
  const state = useImport();
  const Step = STEPS[state.step];
  return <Step {...state} navigation={navigation} />;
}
