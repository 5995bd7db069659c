import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { colors } from '#src/shared/theme/index.js';
import { Band, Face, Large, Title } from './Face.js';
import { Key } from './Key.js';
import { Message } from './Message.js';

/** A title and a value over a row of up to three buttons, with the way home below. `failed` reports a failed save. */
export function Panel({ title, accent, value, valueProps, failed, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Face>
      <Title text={failed ? t('watch.notSaved') : title} color={failed ? colors.bad : accent} />
      <Band top={30} bottom={58} width={124}>
        <Large {...valueProps}>{value}</Large>
      </Band>
      <Band top={62} bottom={106} width={140}>
        {children}
      </Band>
      <Band top={110} bottom={154} width={44}>
        <Key icon="home" label={t('watch.home')} onPress={() => navigation.popTo('Home')} />
      </Band>
    </Face>
  );
}

/** Steps through `options`, round and round, and starts the one that is shown. */
export function Picker({ options, chosen, onChoose, onStart, ...panel }) {
  const { t } = useTranslation();
  const step = (by) => onChoose(options.at((options.indexOf(chosen) + by) % options.length));
  return (
    <Panel valueProps={{ role: 'status' }} {...panel}>
      <Key icon="back" label={t('watch.previous')} repeats onPress={() => step(-1)} />
      <Key icon="play" label={t('watch.start')} accent={panel.accent} solid onPress={onStart} />
      <Key icon="forward" label={t('watch.next')} repeats onPress={() => step(1)} />
    </Panel>
  );
}

export function Outcome({ children, ...message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Message {...message}>
      {children}
      <Key text={t('watch.done')} onPress={() => navigation.popTo('Home')} />
    </Message>
  );
}
