import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank, Button, Card, Failure, Notice, Screen, Section, Text } from '#src/shared/components/index.js';
import { useAccount, useErrorText, useSubmit } from '#src/shared/hooks/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { deviceClock } from '../components/CareClock.js';
import { FetchState } from '../components/FetchedScreen.js';
import { SharePicker } from '../components/SharePicker.js';
import { unlessSample } from '../components/unlessSample.js';
import { useCareData } from '../hooks/useCareData.js';

const isDeadInvite = (error) => error?.code?.startsWith('invite_');

function Outcome({ onDone, ...blank }) {
  const { t } = useTranslation();
  return (
    <Screen
      leave="close"
      title={t('family.answer.title')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <View role="alert">
        <Blank {...blank} />
      </View>
    </Screen>
  );
}

function Request({ preview: { carerEmail, asked, replaces }, chosen, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text variant="overline">{t('family.answer.from')}</Text>
        <Text variant="strong">{carerEmail}</Text>
        <Text variant="soft">{t('family.answer.unverified')}</Text>
      </Card>
      {replaces && <Notice tone="caution" text={t('family.answer.replaces')} />}
      <Section title={t('family.answer.choose')}>
        <SharePicker offered={asked} chosen={chosen} onChange={onChange} />
        <Text variant="soft">{t('family.terms')}</Text>
      </Section>
    </>
  );
}

function Question({ code, onAnswered, onDone }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { backend } = useAccount();
  const fetched = useCareData(useCallback(() => backend.previewInvite(code), [backend, code]));
  const { busy, error, submit } = useSubmit();
  const [metrics, setMetrics] = useState([]);

  const dead = [error, fetched.error].find(isDeadInvite);
  if (dead) {
    const title = t('family.answer.dead');
    return <Outcome icon="warning" accent={colors.caution} title={title} text={errorText(dead)} onDone={onDone} />;
  }

  const answer = (kind, call) => () => submit(() => call().then(() => onAnswered(kind)));
  const accept = answer('accepted', () => backend.acceptInvite({ code, metrics, ...deviceClock() }));
  const decline = answer('declined', () => backend.declineInvite(code));
  const acceptLabel = t(metrics.length > 0 ? 'family.answer.accept' : 'family.answer.acceptNothing');
  const footer = fetched.data && (
    <View style={layout.tight}>
      <Failure error={error} />
      <Button
        kind={metrics.length > 0 ? 'primary' : 'secondary'}
        label={acceptLabel}
        disabled={busy}
        onPress={accept}
      />
      <Button small kind="quiet" label={t('family.answer.decline')} disabled={busy} onPress={decline} />
    </View>
  );
  return (
    <Screen leave="close" title={t('family.answer.title')} footer={footer}>
      <FetchState fetched={fetched} />
      {fetched.data && <Request preview={fetched.data} chosen={metrics} onChange={setMetrics} />}
    </Screen>
  );
}

function Invitation({ code, onDone }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState(null);
  if (!answer) return <Question code={code} onAnswered={setAnswer} onDone={onDone} />;
  return (
    <Outcome
      icon={answer === 'accepted' ? 'check' : 'lock'}
      title={t(`family.${answer}.title`)}
      text={t(`family.${answer}.text`)}
      onDone={onDone}
    />
  );
}

// The key keeps the choices made for one invite from carrying over when another link is opened.
const InvitationRoute = ({ route: { params }, navigation }) => (
  <Invitation key={params.code} code={params.code} onDone={() => navigation.goBack()} />
);

export const InvitationScreen = unlessSample(InvitationRoute, 'close');
