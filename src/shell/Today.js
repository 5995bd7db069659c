// Today, with the cards that the experiments feature gives it.
import { TodayExperiments } from '#src/features/experiments/components/TodayExperiments.js';
import { TodayScreen } from '#src/features/today/screens/TodayScreen.js';
import { Card, Waiting } from '#src/shared/components/index.js';
import { later } from './later.js';
import { useSettled } from './warmUp.js';

const ResultToCome = () => (
  <Card>
    <Waiting />
  </Card>
);

const ExperimentCard = later((app) => app.ExperimentCard, ResultToCome);

// A result needs the statistics, whose code must not hold up the first screen.
const FinishedCard = (props) => (useSettled() ? <ExperimentCard {...props} /> : <ResultToCome />);

const ExperimentCards = (touch) => <TodayExperiments FinishedCard={FinishedCard} {...touch} />;

export const Today = () => <TodayScreen ExperimentCards={ExperimentCards} />;
