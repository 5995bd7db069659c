import { useTranslation } from 'react-i18next';
import { Row, Rows, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { queryText } from './factText.js';

/** The nearest questions that have an answer, and the way to any other. */
export function Offers({ offers, disabled, onAsk, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spelled = offers.map((query) => ({ query, question: queryText({ t, format }, query) }));
  const nearest = offers.find(({ about }) => about === 'figures');
  return (
    <>
      <Text variant="overline">{t('coach.offers.title')}</Text>
      <Rows>
        {spelled
          .filter(({ question }) => question)
          .map((asked, index) => (
            <Row key={index} title={asked.question} disabled={disabled} onPress={() => onAsk(asked)} testID="offer" />
          ))}
        <Row
          icon="chart"
          title={t('coach.picker.title')}
          disabled={disabled}
          onPress={() => onPick(nearest?.subject)}
        />
      </Rows>
    </>
  );
}
