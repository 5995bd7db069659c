import account from './account.json';
import coach from './coach.json';
import common from './common.json';
import data from './data.json';
import errors from './errors.json';
import experiments from './experiments.json';
import family from './family.json';
import feed from './feed.json';
import history from './history.json';
import meals from './meals.json';
import metrics from './metrics.json';
import onboarding from './onboarding.json';
import outcomes from './outcomes.json';
import ownExport from './ownExport.json';
import reports from './reports.json';
import results from './results.json';
import settings from './settings.json';
import today from './today.json';
import units from './units.json';
import watchLink from './watchLink.json';

export default {
  account,
  coach,
  common,
  data,
  errors,
  experiments,
  family,
  feed,
  history,
  meals,
  metrics,
  onboarding,
  outcomes,
  ownExport,
  reports,
  results,
  settings,
  today,
  units,
  watchLink,
};
