// After the language and the account: health access, goals and the notice.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_DAY } from '#src/core/days.js';
import { STARTING_GOALS } from '#src/core/goals.js';
import { GoalFields, UnitChoices, useGoalsForm } from '#src/shared/components/GoalsForm.js';
import { Button, Notice, Row, Rows, Screen, Text } from '#src/shared/components/index.js';
import { settingWrite, useAccount, useSave } from '#src/shared/hooks/index.js';
import { accents, colors } from '#src/shared/theme/index.js';

const STEPS = ['health', 'goals', 'notice'];

function HealthAccess({ FeedSetup }) {
  const { t } = useTranslation();
  const { healthStore } = useAccount();
  const [permission, setPermission] = useState(null);
  const [isConnecting, setConnecting] = useState(false);
  useEffect(() => {
    healthStore.requestPermission().then(setPermission);
  }, [healthStore]);
  if (isConnecting) return <FeedSetup />;
  return (
    <>
      <Rows>
        <Row
          icon="watch"
          accent={colors.brand}
          title={t('feed.title')}
          detail={t('feed.summary')}
          onPress={() => setConnecting(true)}
        />
      </Rows>
      {permission && (
        <Notice tone={permission === 'granted' ? 'good' : 'info'} text={t(`onboarding.health.${permission}`)} />
      )}
      <Rows>
        <Row icon="file" accent={colors.brand} title={t('data.import.title')} detail={t('onboarding.health.import')} />
        <Row
          icon="edit"
          accent={accents.water}
          title={t('onboarding.health.typeTitle')}
          detail={t('onboarding.health.type')}
        />
      </Rows>
    </>
  );
}

function Promises() {
  const { t } = useTranslation();
  return (
    <Rows>
      <Row
        icon="info"
        accent={colors.caution}
        title={t('onboarding.notice.advice')}
        detail={t('common.notMedicalAdvice')}
      />
      <Row icon="lock" accent={colors.brand} title={t('onboarding.notice.yours')} detail={t('settings.privacy.use')} />
    </Rows>
  );
}

/** `FeedSetup` connects the phone's health data. The shell brings it from its own feature. */
export function OnboardingScreen({ FeedSetup }) {
  const { t, i18n } = useTranslation();
  const save = useSave();
  const form = useGoalsForm(STARTING_GOALS);
  const [index, setIndex] = useState(0);
  const step = STEPS[index];

  function next() {
    if (step === 'health') return setIndex(1);
    const goals = form.read();
    if (step === 'goals') return goals && setIndex(2);
    // The first goals also hold for all history that is imported later.
    return save([
      { type: 'goals', id: FIRST_DAY, data: { from: FIRST_DAY, ...goals } },
      settingWrite('locale', i18n.language),
      settingWrite('onboarded', true),
    ]);
  }

  return (
    <Screen
      key={step}
      overline={t('onboarding.step', { step: index + 1, total: STEPS.length })}
      title={t(`onboarding.${step}.title`)}
      action={index > 0 && <Button small kind="quiet" label={t('common.back')} onPress={() => setIndex(index - 1)} />}
      footer={<Button label={t(step === 'notice' ? 'onboarding.notice.accept' : 'common.continue')} onPress={next} />}
    >
      {step === 'health' && <HealthAccess FeedSetup={FeedSetup} />}
      {step === 'goals' && (
        <>
          <Text variant="soft">{t('onboarding.goals.text')}</Text>
          <UnitChoices />
          <GoalFields form={form} />
        </>
      )}
      {step === 'notice' && <Promises />}
    </Screen>
  );
}
