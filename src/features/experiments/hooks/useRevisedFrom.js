import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { firmVerdictOf, firstVerdictOf } from '#src/core/experiments/firstVerdict.js';
import { useAccount, useRecordsOf, useToday } from '#src/shared/hooks/index.js';
import { newId } from '#src/storage/newId.js';

/** Notes the first verdict that the user is shown for a round. Returns it once the verdict has changed, else null. */
export function useRevisedFrom(assessment) {
  const { store, sync } = useAccount();
  const today = useToday();
  const experimentId = assessment?.experiment.id;
  const verdict = firmVerdictOf(assessment?.result);
  const first = firstVerdictOf(experimentId, useRecordsOf('firstVerdict'));
  const unnoted = useIsFocused() && !first ? verdict : undefined;
  const [afterSync, setAfterSync] = useState(null);

  // A device that has been away shows its stale days for a moment, so a verdict counts once it has outlasted a sync.
  useEffect(() => {
    let isShown = true;
    if (unnoted) sync.run().then(() => isShown && store.status().caughtUp && setAfterSync(unnoted));
    return () => {
      isShown = false;
      setAfterSync(null);
    };
  }, [sync, store, unnoted]);

  useEffect(() => {
    if (!unnoted || afterSync !== unnoted) return;
    const data = { experimentId, verdict: unnoted, seenOn: today };
    // Nobody asked for this write, so a failure stays quiet; it is tried again at the next showing.
    store.save([{ type: 'firstVerdict', id: newId(), data }]).catch(() => {});
  }, [store, experimentId, unnoted, afterSync, today]);

  return first && assessment.result.verdict && first !== assessment.result.verdict ? first : null;
}
