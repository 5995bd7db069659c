// Connecting a phone's health data, for onboarding and Settings: choose the sender, get a key, wait for a post.
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { addressProblem } from '#src/core/feed/address.js';
import { deviceTimeZone } from '#src/services/locale/deviceLocale.js';
import {
  Button,
  Choices,
  Confirm,
  Labelled,
  Notice,
  RadioRow,
  Rows,
  Text,
  Waiting,
} from '#src/shared/components/index.js';
import { useAccount, useErrorText, useSetting, useSubmit } from '#src/shared/hooks/index.js';
import { useFetched } from '#src/shared/hooks/useFetched.js';
import { Arrival } from './Arrival.js';
import { SenderSteps } from './SenderSteps.js';

const POLL_MS = 3000;
const PHONES = {
  ios: { label: 'iPhone', senders: ['autoExport', 'webhook', 'script'] },
  android: { label: 'Android', senders: ['webhook', 'script'] },
};

/** `{ connected, lastPost }` from the server, or its `error`. It is asked again at once when `version` changes. */
function useStanding(version) {
  const { backend, sync } = useAccount();
  const load = useCallback(async () => ({ ...(await backend.feedStanding()), version }), [backend, version]);
  const { data, error } = useFetched(load, { pollMs: POLL_MS });
  const { connected, lastPost } = data ?? {};
  useEffect(() => void sync.run(), [sync, lastPost?.at, connected]);
  return { connected, lastPost, error };
}

function SenderChoice({ sender, onChange }) {
  const { t } = useTranslation();
  const [phone, setPhone] = useState(Platform.OS === 'android' ? 'android' : 'ios');
  function choosePhone(chosen) {
    setPhone(chosen);
    onChange(PHONES[chosen].senders[0]);
  }
  const options = Object.entries(PHONES).map(([value, { label }]) => ({ value, label }));
  return (
    <>
      <Labelled label={t('feed.phone')}>
        <Choices even label={t('feed.phone')} options={options} value={phone} onChange={choosePhone} />
      </Labelled>
      <Labelled label={t('feed.sender')}>
        <Rows role="radiogroup" aria-label={t('feed.sender')}>
          {PHONES[phone].senders.map((name) => (
            <RadioRow
              key={name}
              title={t(`feed.senders.${name}.name`)}
              detail={t(`feed.senders.${name}.detail`)}
              chosen={name === sender}
              onPress={() => onChange(name)}
            />
          ))}
        </Rows>
      </Labelled>
    </>
  );
}

function Connection() {
  const { t } = useTranslation();
  const { backend, address } = useAccount();
  const errorText = useErrorText();
  const { busy, error, submit } = useSubmit();
  const [sender, setSender] = useState(Platform.OS === 'android' ? 'webhook' : 'autoExport');
  // `step` is 'replacing' or 'leaving' for a connected phone. Each change of the key starts the state anew.
  const [{ feedKey, step, version }, setState] = useState({ version: 0 });
  const { connected, lastPost, error: unheard } = useStanding(version);
  const keyEnded = useSetting('feed')?.keyEnded;
  const problem = addressProblem(address);

  const goTo = (next) => setState({ step: next, version });
  const changeKey = (call) => submit(async () => setState({ feedKey: (await call()).key, version: version + 1 }));
  const makeKey = () => changeKey(() => backend.makeFeedKey(deviceTimeZone()));
  const failure = (error ?? unheard) && <Notice tone="bad" text={errorText(error ?? unheard)} />;
  const isDisproved = problem === 'unreachable' && lastPost;
  const warning = problem && !isDisproved && <Notice tone="caution" text={t(`feed.${problem}`, { address })} />;
  const disconnect = (
    <>
      <Button kind="danger" label={t('feed.disconnect.action')} onPress={() => goTo('leaving')} />
      {step === 'leaving' && (
        <Confirm
          title={t('feed.disconnect.title')}
          message={t('feed.disconnect.text')}
          action={t('feed.disconnect.action')}
          busy={busy}
          onConfirm={() => changeKey(backend.endFeedKey)}
          onClose={() => goTo()}
        >
          {failure}
        </Confirm>
      )}
    </>
  );

  if (feedKey) {
    return (
      <>
        {failure || <Arrival post={lastPost} />}
        {warning}
        <SenderSteps sender={sender} address={address} feedKey={feedKey} />
      </>
    );
  }
  if (connected === undefined) return failure || <Waiting />;
  if (connected && step !== 'replacing') {
    return (
      <>
        <Arrival post={lastPost} />
        {warning}
        <Button kind="secondary" label={t('feed.again')} onPress={() => goTo('replacing')} />
        {disconnect}
      </>
    );
  }
  return (
    <>
      {keyEnded ? <Notice tone="caution" text={t('feed.keyEnded')} /> : <Text variant="soft">{t('feed.intro')}</Text>}
      <SenderChoice sender={sender} onChange={setSender} />
      {warning}
      {failure}
      {connected && <Text variant="caption">{t('feed.endsOldKey')}</Text>}
      <Button label={t('feed.makeKey')} busy={busy} onPress={makeKey} />
      {keyEnded && disconnect}
    </>
  );
}

export function FeedSetup() {
  const { t } = useTranslation();
  return useAccount().account.sample ? <Notice text={t('feed.notInSample')} /> : <Connection />;
}
