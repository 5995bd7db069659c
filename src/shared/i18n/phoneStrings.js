// The English that Today needs ships in the first bundle. The rest of it, and each other language, is fetched.
import i18next from 'i18next';
import account from '../locales/en/account.json';
import common from '../locales/en/common.json';
import data from '../locales/en/data.json';
import errors from '../locales/en/errors.json';
import experiments from '../locales/en/experiments.json';
import feed from '../locales/en/feed.json';
import metrics from '../locales/en/metrics.json';
import outcomes from '../locales/en/outcomes.json';
import today from '../locales/en/today.json';
import units from '../locales/en/units.json';

const english = { account, common, data, errors, experiments, feed, metrics, outcomes, today, units };

const OTHERS = {
  es: () => import('../locales/es/index.js'),
  fr: () => import('../locales/fr/index.js'),
  de: () => import('../locales/de/index.js'),
  it: () => import('../locales/it/index.js'),
  pt: () => import('../locales/pt/index.js'),
  nl: () => import('../locales/nl/index.js'),
  pl: () => import('../locales/pl/index.js'),
  tr: () => import('../locales/tr/index.js'),
  ja: () => import('../locales/ja/index.js'),
};

export const phoneStrings = { english, loadStrings: async (language) => (await OTHERS[language]()).default };

export async function loadAllEnglish() {
  const { default: strings } = await import('../locales/en/index.js');
  i18next.addResourceBundle('en', 'translation', strings);
}
