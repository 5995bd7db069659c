import { settingWrite, useSave, useSetting } from '#src/shared/hooks/index.js';
import { useCurrentExperiments } from '#src/shared/hooks/useCurrentExperiments.js';
import { completeOrder, withUnknownCards } from '../cardOrder.js';

/** Today's cards in `order`. Until the user arranges them, an experiment that is under way leads. */
export function useCardOrder() {
  const save = useSave();
  const saved = useSetting('cardOrder');
  const isUnderWay = useCurrentExperiments().length > 0;
  const order = completeOrder(saved ?? (isUnderWay ? ['experiment'] : []));
  return {
    order,
    experimentLeads: isUnderWay && order[0] === 'experiment',
    saveOrder: (next) => save(settingWrite('cardOrder', withUnknownCards(next, saved))),
  };
}
