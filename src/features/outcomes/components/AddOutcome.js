import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRESETS } from '#src/core/metrics.js';
import { inUseWrites } from '#src/core/outcomes.js';
import { Row, Rows, Sheet } from '#src/shared/components/index.js';
import { useFormat, useMetricTable, useSave } from '#src/shared/hooks/index.js';
import { NewOutcomeSheet } from '#src/shared/outcomes/NewOutcomeSheet.js';
import { keyNamed } from '#src/shared/outcomes/keyNamed.js';

/** Offers the presets that the account does not have yet, or a form for anything else. */
export function AddOutcome({ onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const table = useMetricTable();
  const save = useSave();
  const [isCustom, setIsCustom] = useState(false);
  const offered = Object.values(PRESETS).filter((key) => !table[key] && !keyNamed(format.name(key), { table, format }));

  if (isCustom || offered.length === 0) return <NewOutcomeSheet onMade={onClose} onClose={onClose} />;
  return (
    <Sheet title={t('outcomes.add.title')} onClose={onClose}>
      <Rows>
        {offered.map((key) => (
          <Row
            key={key}
            icon={format.icon(key)}
            accent={format.accent(key)}
            title={format.name(key)}
            detail={t(`outcomes.form.kind.${format.describe(key).kind}`)}
            trailing={null}
            onPress={async () => (await save(inUseWrites(key, table))) && onClose()}
          />
        ))}
        <Row icon="edit" title={t('outcomes.add.other')} onPress={() => setIsCustom(true)} />
      </Rows>
    </Sheet>
  );
}
