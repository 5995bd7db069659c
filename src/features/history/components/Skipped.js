import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Rows, Section, Text } from '../../../shared/components/index.js';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export function Skipped({ skipped, skippedCount }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (skippedCount === 0) return null;
  const unlisted = skippedCount - skipped.length;
  return (
    <Section title={t('data.import.skipped', { count: skippedCount })}>
      <Rows>
        {skipped.slice(0, shown).map(({ line, reason, text, column }, index) => {
          const why = t(`history.skipped.${reason}`);
          return (
            <Row
              key={index}
              title={line ? t('data.import.line', { line, reason: why }) : why}
              detail={[line ? column : column && t(`metrics.${column}`), text].filter(Boolean).join(': ')}
            />
          );
        })}
      </Rows>
      {shown < skipped.length ? (
        <Button small kind="secondary" label={t('data.import.showMore')} onPress={() => setShown(shown + MORE_SHOWN)} />
      ) : (
        unlisted > 0 && <Text variant="caption">{t('data.import.unlisted', { count: unlisted })}</Text>
      )}
    </Section>
  );
}
