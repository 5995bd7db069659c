import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, Rows } from '#src/shared/components/index.js';
import { useCurrentExperiments } from '#src/shared/hooks/useCurrentExperiments.js';
import { colors } from '#src/shared/theme/index.js';
import { CurrentExperiments } from './CurrentExperiments.js';

/** Today's experiment card. `FinishedCard` draws a result, and the other props go to each card's control. */
export function TodayExperiments({ FinishedCard, ...touch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentExperiments();
  if (current.length > 0) return <CurrentExperiments experiments={current} FinishedCard={FinishedCard} {...touch} />;
  return (
    <Rows>
      <Row
        icon="experiment"
        accent={colors.brand}
        title={t('experiments.invite.title')}
        detail={t('experiments.invite.text')}
        onPress={() => navigation.navigate('NewExperiment')}
        {...touch}
      />
    </Rows>
  );
}
