import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '#src/shared/theme/index.js';
import { Key } from '../components/Key.js';
import { Message } from '../components/Message.js';
import { Panel } from '../components/Panel.js';
import { useLink, useQueueCounts } from '../hooks/useLink.js';
import { useSaving } from '../hooks/useSaving.js';

function DiscardQuestion({ text, onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <Message text={text}>
      <Key icon="close" label={t('watch.cancel')} onPress={onClose} />
      <Key icon="trash" label={t('watch.discard')} accent={colors.bad} onPress={() => onDiscard().then(onClose)} />
    </Message>
  );
}

/** Entries that the server did not accept wait here for the user's say. */
export function RefusedScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useLink('store');
  const { parked } = useQueueCounts();
  const [failed, attempt] = useSaving();
  const [asking, setAsking] = useState(false);
  const clear = (retry) => attempt(() => store.clearParked({ retry }).then(() => navigation.popTo('Home')));
  if (asking) {
    return (
      <DiscardQuestion
        text={t('watch.refused.discardQuestion')}
        onDiscard={() => clear(false)}
        onClose={() => setAsking(false)}
      />
    );
  }
  return (
    <Panel
      title={t('watch.refused.title')}
      accent={colors.caution}
      value={t('watch.refused.entries', { count: parked })}
      failed={failed}
    >
      <Key text={t('watch.retry')} onPress={() => clear(true)} />
      <Key icon="trash" label={t('watch.discard')} accent={colors.bad} onPress={() => setAsking(true)} />
    </Panel>
  );
}
