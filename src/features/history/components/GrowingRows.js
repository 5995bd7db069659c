import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Rows, Text } from '#src/shared/components/index.js';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

/** The first few of many `items` as rows, and more on request. `total` also counts those that are not listed. */
export function GrowingRows({ items, total = items.length, renderRow }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      <Rows>{items.slice(0, shown).map(renderRow)}</Rows>
      {shown < items.length ? (
        <Button small kind="secondary" label={t('data.import.showMore')} onPress={() => setShown(shown + MORE_SHOWN)} />
      ) : (
        total > items.length && (
          <Text variant="caption">{t('data.import.unlisted', { count: total - items.length })}</Text>
        )
      )}
    </>
  );
}
