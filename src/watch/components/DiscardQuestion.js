import { useTranslation } from 'react-i18next';
import { colors } from '../../shared/theme/index.js';
import { Key } from './Key.js';
import { Message } from './Message.js';

export function DiscardQuestion({ text, onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <Message text={text}>
      <Key icon="close" label={t('watch.cancel')} onPress={onClose} />
      <Key icon="trash" label={t('watch.discard')} accent={colors.bad} onPress={() => onDiscard().then(onClose)} />
    </Message>
  );
}
