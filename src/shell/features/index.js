// What each feature adds to the app:
//   routes      { name, path, screen: () => Component, tab? }; the first of a tab is its home, and one without a tab opens above them
//   Background  a component that draws nothing and works while the account is open
//   preload()   fetches code that a tap will soon need
//   onSignOut(accountId)   erases what the feature keeps on the device outside the record store
import { account } from './account.js';
import { coach } from './coach.js';
import { experiments } from './experiments.js';
import { family } from './family.js';
import { feed } from './feed.js';
import { history } from './history.js';
import { meals } from './meals.js';
import { outcomes } from './outcomes.js';
import { settings } from './settings.js';
import { today } from './today.js';
import { watchLink } from './watchLink.js';

export const FEATURES = [
  today,
  experiments,
  history,
  feed,
  outcomes,
  meals,
  coach,
  settings,
  account,
  family,
  watchLink,
];
