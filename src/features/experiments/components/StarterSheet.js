import { useTranslation } from 'react-i18next';
import { STARTERS } from '../../../core/experiments/starters.js';
import { Row, Rows, Sheet } from '../../../shared/components/index.js';
import { accents } from '../../../shared/theme/index.js';

export function StarterSheet({ onChoose, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('experiments.new.ideas')} onClose={onClose}>
      <Rows>
        {Object.entries(STARTERS).map(([starter, metric]) => (
          <Row
            key={starter}
            icon={metric}
            accent={accents[metric]}
            title={t(`experiments.starters.${starter}`)}
            detail={t(`metrics.${metric}`)}
            onPress={() => onChoose(starter, metric)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
