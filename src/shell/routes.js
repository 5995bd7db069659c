// Every screen, with its address. The first route of a tab is its home.
import { Today } from './Today.js';
import { later } from './later.js';

export const TABS = [
  {
    name: 'Today',
    label: 'today',
    icon: 'today',
    routes: [
      { name: 'TodayHome', path: '', component: Today },
      { name: 'Score', path: 'score', component: later((app) => app.ScoreScreen) },
      { name: 'Metric', path: 'metric/:metric', component: later((app) => app.MetricScreen) },
      { name: 'Intake', path: 'log/:metric', component: later((app) => app.IntakeScreen) },
    ],
  },
  {
    name: 'Experiments',
    label: 'experiments',
    icon: 'experiment',
    routes: [
      { name: 'ExperimentList', path: 'experiments', component: later((app) => app.ExperimentsScreen) },
      { name: 'Experiment', path: 'experiments/:id', component: later((app) => app.ExperimentScreen) },
      { name: 'ExperimentDays', path: 'experiments/:id/days', component: later((app) => app.ExperimentDaysScreen) },
      { name: 'ExperimentMethod', path: 'experiments/method', component: later((app) => app.MethodScreen) },
      { name: 'WhatWorks', path: 'experiments/what-works', component: later((app) => app.WhatWorksScreen) },
    ],
  },
  {
    name: 'Coach',
    label: 'coach',
    icon: 'coach',
    routes: [
      { name: 'CoachHome', path: 'coach', component: later((app) => app.AskScreen) },
      { name: 'Reports', path: 'reports', component: later((app) => app.ReportsScreen) },
      { name: 'Report', path: 'reports/:weekStart', component: later((app) => app.ReportScreen) },
    ],
  },
  {
    name: 'Family',
    label: 'family',
    icon: 'family',
    routes: [
      { name: 'FamilyList', path: 'family', component: later((app) => app.FamilyScreen) },
      { name: 'Invite', path: 'family/invite', component: later((app) => app.InviteScreen) },
      { name: 'Member', path: 'family/members/:id', component: later((app) => app.MemberScreen) },
    ],
  },
  {
    name: 'Settings',
    label: 'settings',
    icon: 'settings',
    routes: [
      { name: 'SettingsHome', path: 'settings', component: later((app) => app.SettingsScreen) },
      { name: 'Goals', path: 'settings/goals', component: later((app) => app.GoalsScreen) },
      { name: 'Language', path: 'settings/language', component: later((app) => app.LanguageScreen) },
      { name: 'Privacy', path: 'settings/privacy', component: later((app) => app.PrivacyScreen) },
      { name: 'Account', path: 'settings/account', component: later((app) => app.AccountScreen) },
      { name: 'Password', path: 'settings/account/password', component: later((app) => app.PasswordScreen) },
      { name: 'Sharing', path: 'settings/sharing', component: later((app) => app.SharingScreen) },
      { name: 'ChangeSharing', path: 'settings/sharing/:id', component: later((app) => app.ChangeSharingScreen) },
      { name: 'WatchLink', path: 'settings/watch', component: later((app) => app.WatchLinkScreen) },
    ],
  },
];

export const ROUTES_ABOVE_TABS = [
  { name: 'Sleep', path: 'sleep', component: later((app) => app.SleepScreen) },
  { name: 'Arrange', path: 'arrange', component: later((app) => app.ArrangeScreen) },
  { name: 'NewExperiment', path: 'experiments/new', component: later((app) => app.NewExperimentScreen) },
  { name: 'NextRound', path: 'experiments/:id/next', component: later((app) => app.NextRoundScreen) },
  { name: 'EditExperiment', path: 'experiments/:id/edit', component: later((app) => app.EditExperimentScreen) },
  { name: 'Reminders', path: 'reminders', component: later((app) => app.RemindersScreen) },
  { name: 'DataEntry', path: 'data', component: later((app) => app.DataEntryScreen) },
  { name: 'Import', path: 'import', component: later((app) => app.ImportScreen) },
  { name: 'Feed', path: 'connect', component: later((app) => app.FeedScreen) },
  { name: 'Outcomes', path: 'outcomes', component: later((app) => app.OutcomesScreen) },
  { name: 'Outcome', path: 'outcomes/:metric', component: later((app) => app.OutcomeScreen) },
  { name: 'MealLog', path: 'meals', component: later((app) => app.MealLogScreen) },
  { name: 'Meal', path: 'meals/:date/:id', component: later((app) => app.MealScreen) },
  { name: 'Sync', path: 'sync', component: later((app) => app.SyncScreen) },
  { name: 'RecoveryCode', path: 'recovery-code', component: later((app) => app.RecoveryCodeScreen) },
  { name: 'Invitation', path: 'invite/:code', component: later((app) => app.InvitationScreen) },
];

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Each screen's address. A screen opened by address has its tab's home behind it. */
export const ADDRESSES = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: Object.fromEntries(
        TABS.map(({ name, routes }) => [name, { initialRouteName: routes[0].name, screens: pathsOf(routes) }]),
      ),
    },
    ...pathsOf(ROUTES_ABOVE_TABS),
  },
};
