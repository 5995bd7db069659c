import { useCallback, useState } from 'react';
import { SHAREABLE } from '#src/core/care/shareable.js';
import { METRICS } from '#src/core/metrics.js';
import {
  Blank,
  Button,
  Card,
  MedicalNotice,
  Notice,
  Row,
  Rows,
  Screen,
  Section,
  Text,
} from '#src/shared/components/index.js';
import { useAccount } from '#src/shared/hooks/index.js';
import { EndLink } from '../components/EndLink.js';
import { FetchedScreen } from '../components/FetchedScreen.js';
import { DaysSheet, SharedChart, dayLabel } from '../components/SharedDays.js';
import { lookOf, memberName, seriesOf } from '../components/sharedData.js';
import { unlessSample } from '../components/unlessSample.js';
import { useCareData } from '../hooks/useCareData.js';
import { useCareWording } from '../hooks/useCareWording.js';

function Standing({ member }) {
  const { t, alertRule, syncLine, unscoredLine } = useCareWording();
  const { alert, stale } = member;
  const unscored = unscoredLine(member);
  return (
    <>
      <Text variant="soft">{syncLine(member)}</Text>
      {alert && <Notice tone="bad" title={t('family.choices.alert')} text={t('family.member.alert', alertRule)} />}
      {stale && <Notice tone="caution" icon="offline" title={t('family.stale.title')} text={t('family.stale.text')} />}
      {unscored && <Notice tone="caution" icon="bell" title={unscored} text={t('family.unscored.text', alertRule)} />}
      {alert === false && !stale && !unscored && <Notice icon="bell" text={t('family.member.noAlert', alertRule)} />}
    </>
  );
}

function Values({ member }) {
  const wording = useCareWording();
  const { t } = wording;
  const [open, setOpen] = useState(null);
  const choices = SHAREABLE.filter((choice) => choice !== 'alert' && member.shared[choice]);
  if (choices.length === 0) return null;

  function rowOf(choice) {
    const latest = seriesOf(member, choice).at(-1);
    const filled = latest && {
      value: wording.amountOf(choice, latest.value),
      detail: dayLabel(wording, member, choice, latest.date),
      onPress: () => setOpen(choice),
    };
    const startsTonight = METRICS[choice]?.night && member.shared[choice] >= member.today;
    const empty = startsTonight ? { detail: t('family.member.fromTonight') } : { value: t('common.noData') };
    return <Row key={choice} {...lookOf(choice)} title={wording.nameOf(choice)} {...(filled ?? empty)} />;
  }

  return (
    <>
      {seriesOf(member, 'score').length > 1 && (
        <Card>
          <Text variant="overline">{wording.nameOf('score')}</Text>
          <SharedChart member={member} choice="score" />
        </Card>
      )}
      <Section title={t('family.member.latest')}>
        <Rows>{choices.map(rowOf)}</Rows>
      </Section>
      {choices.includes(open) && <DaysSheet member={member} choice={open} onClose={() => setOpen(null)} />}
    </>
  );
}

function Member({ route: { params }, navigation }) {
  const { t } = useCareWording();
  const { backend } = useAccount();
  const fetched = useCareData(useCallback(() => backend.careMember(params.id), [backend, params.id]));
  const [leaving, setLeaving] = useState(false);
  const member = fetched.data;

  if (fetched.error?.code === 'not_found') {
    return (
      <Screen leave="back" title={t('common.tabs.family')}>
        <Blank icon="lock" title={t('family.member.ended')} text={t('family.member.endedText')} />
      </Screen>
    );
  }

  const title = member ? memberName(member) : t('common.tabs.family');
  return (
    <FetchedScreen fetched={fetched} leave="back" title={title} offlineText={t('family.offline')}>
      {member && (
        <>
          <Standing member={member} />
          <Values member={member} />
          <Text variant="caption">{t('family.member.account', { email: member.email })}</Text>
          <MedicalNotice />
          <Button kind="danger" label={t('family.unfollow.action')} onPress={() => setLeaving(true)} />
          {leaving && (
            <EndLink
              kind="unfollow"
              id={member.id}
              name={title}
              onEnded={() => navigation.popTo('FamilyList')}
              onClose={() => setLeaving(false)}
            />
          )}
        </>
      )}
    </FetchedScreen>
  );
}

export const MemberScreen = unlessSample(Member, 'back');
