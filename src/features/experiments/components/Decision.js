// The user's own word on a habit. The app advises; this is what they chose.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DECISIONS, LIMITS } from '#src/core/records/limits.js';
import { Button, Choices, Failure, Field, Row, Rows, Section, Sheet } from '#src/shared/components/index.js';
import { useAccount, useSave } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { decisionNoteWrite, decisionWrite, useDecisions } from '../hooks/useDecisions.js';

function DecisionChoices({ value, onChange }) {
  const { t } = useTranslation();
  const options = DECISIONS.map((decision) => ({ value: decision, label: t(`results.decision.${decision}`) }));
  return <Choices even label={t('results.decision.title')} {...{ options, value, onChange }} />;
}

/** However the sheet is left, what was changed in it is saved, and nothing else is. */
export function DecisionSheet({ experiment, onClose }) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [edits, setEdits] = useState({});
  const [failure, setFailure] = useState(null);
  const shown = { ...useDecisions()(experiment), ...edits };

  function leave() {
    const writes = [
      'decision' in edits && decisionWrite(experiment, edits.decision),
      'note' in edits && decisionNoteWrite(experiment, edits.note.trim()),
    ];
    store.save(writes.filter(Boolean)).then(onClose, setFailure);
  }

  return (
    <Sheet title={habitText(t, experiment.data)} onClose={failure ? onClose : leave}>
      <DecisionChoices value={shown.decision} onChange={(decision) => setEdits({ ...edits, decision })} />
      <Field
        label={t('results.decision.note')}
        hint={t('results.decision.noteHint')}
        multiline
        maxLength={LIMITS.note}
        value={shown.note ?? ''}
        onChangeText={(note) => setEdits({ ...edits, note })}
      />
      <Failure error={failure} />
      <Button label={t('common.done')} onPress={leave} />
    </Sheet>
  );
}

export function Decision({ experiment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const { decision, note } = useDecisions()(experiment);
  const [isWriting, setWriting] = useState(false);
  return (
    <Section title={t('results.decision.title')}>
      <DecisionChoices value={decision} onChange={(chosen) => save(decisionWrite(experiment, chosen))} />
      <Rows>
        <Row
          icon="edit"
          title={t(note ? 'results.decision.note' : 'results.decision.addNote')}
          detail={note}
          onPress={() => setWriting(true)}
        />
        <Row icon="check" title={t('results.works.title')} onPress={() => navigation.navigate('WhatWorks')} />
      </Rows>
      {isWriting && <DecisionSheet experiment={experiment} onClose={() => setWriting(false)} />}
    </Section>
  );
}
