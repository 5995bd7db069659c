import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { stringTree } from '#test/support/words.js';
import { LANGUAGES } from '../languages.js';
import { METRIC_NAMES, PRESETS } from '../metrics.js';
import { SUGGESTED } from './suggestions.js';
import { understand } from './understand.js';

const today = '2026-03-11';
const account = { today, outcomes: [], habits: [{ id: 'a', habit: 'Zzz', subject: 'steps', state: 'completed' }] };
const read = (question, language = 'en') => understand({ question, language }, account);

function gist(question, language) {
  const { care, queries } = read(question, language);
  if (care) return care;
  if (queries.length === 0) return 'cannot';
  const parts = [
    ...queries.map(({ about, subject }) => subject ?? about),
    ...queries.map(({ name, from }) => name ?? (from && 'past')),
  ];
  return [...new Set(parts)].filter(Boolean).join(' ');
}

const GISTS = [
  'sleep lastNight',
  'steps lastWeek',
  'water today',
  'lowered',
  'experiment',
  'hrv restingHr breathing',
  'workouts thisMonth',
  'sugar past',
  'cannot',
  'cannot',
  'clinician',
  'clinician',
  'urgent',
];

// In the order of GISTS.
const QUESTIONS = {
  en: `How did I sleep last night?|How many steps did I take last week?|How much have I drunk today?
    What lowered my score?|How did my last experiment go?|How’s my recovery?|How often did I work out this month?
    How much sugar did I eat in the last 10 days?|How can I sleep better?|Does coffee affect my sleep?
    I have a headache|Should I double my sleeping pills?|My chest hurts when I walk`,
  es: `¿Cómo dormí anoche?|¿Cuántos pasos di la semana pasada?|¿Cuánta agua he bebido hoy?
    ¿Qué bajó mi puntuación?|¿Cómo fue mi último experimento?|¿Cómo va mi recuperación?|¿Cuánto he entrenado este mes?
    ¿Cuánto azúcar tomé en los últimos 10 días?|¿Cómo puedo dormir mejor?|¿El café afecta a mi sueño?
    Me duele la cabeza|¿Debo tomar más pastillas para dormir?|Me duele el pecho`,
  fr: `Comment ai-je dormi cette nuit ?|Combien de pas ai-je fait la semaine dernière ?|Combien d’eau ai-je bu aujourd’hui ?
    Qu’est-ce qui a fait baisser mon score ?|Comment s’est passée ma dernière expérience ?|Comment va ma récupération ?
    Combien de séances de sport ce mois-ci ?|Combien de sucre ces 10 derniers jours ?|Pourquoi je ne dors pas ?
    Combien de sucre dans une pomme ?|J’ai mal à la tête|Puis-je prendre un somnifère ?|J’ai une douleur à la poitrine`,
  de: `Wie habe ich letzte Nacht geschlafen?|Wie viele Schritte bin ich letzte Woche gegangen?
    Wie viel habe ich heute getrunken?|Was hat meinen Score gesenkt?|Wie lief mein letztes Experiment?
    Wie ist meine Erholung?|Wie oft habe ich diesen Monat trainiert?|Wie viel Zucker in den letzten 10 Tagen?
    Wie schlafe ich besser?|Wie war mein Tiefschlaf?|Ich habe Kopfschmerzen|Soll ich Schlaftabletten nehmen?
    Ich habe Schmerzen in der Brust`,
  it: `Come ho dormito stanotte?|Quanti passi ho fatto la settimana scorsa?|Quanta acqua ho bevuto oggi?
    Cosa ha abbassato il mio punteggio?|Com’è andato il mio ultimo esperimento?|Come va il mio recupero?
    Quanti allenamenti ho fatto questo mese?|Quanto zucchero negli ultimi 10 giorni?|Come posso dormire meglio?
    Quanti passi ho fatto martedì?|Ho mal di testa|Posso prendere un sonnifero?|Ho un dolore al petto`,
  pt: `Como dormi ontem à noite?|Quantos passos dei na semana passada?|Quanta água bebi hoje?
    O que baixou a minha pontuação?|Como foi o meu último experimento?|Como está a minha recuperação?
    Quantos treinos fiz este mês?|Quanto açúcar comi nos últimos 10 dias?|Como posso dormir melhor?|O que é VFC?
    Estou com dor de cabeça|Devo tomar remédio para dormir?|Tenho dor no peito`,
  nl: `Hoe heb ik vannacht geslapen?|Hoeveel stappen heb ik vorige week gezet?|Hoeveel water heb ik vandaag gedronken?
    Wat heeft mijn score verlaagd?|Hoe ging mijn laatste experiment?|Hoe is mijn herstel?
    Hoe vaak heb ik deze maand gesport?|Hoeveel suiker at ik de afgelopen 10 dagen?|Hoe slaap ik beter?
    Hoeveel water moet ik drinken?|Ik heb hoofdpijn|Mag ik slaappillen nemen?|Ik heb pijn op de borst`,
  pl: `Jak spałem ostatniej nocy?|Ile kroków zrobiłam w zeszłym tygodniu?|Ile wody dziś wypiłem?
    Co obniżyło mój wynik?|Jak poszedł mój ostatni eksperyment?|Jak wygląda moja regeneracja?
    Ile treningów miałem w tym miesiącu?|Ile cukru zjadłem w ostatnich 10 dniach?|Jak lepiej spać?
    Ile kalorii spaliłem?|Boli mnie głowa|Czy mogę zwiększyć dawkę leku?|Mam ból w klatce piersiowej`,
  tr: `Dün gece nasıl uyudum?|Geçen hafta kaç adım attım?|Bugün ne kadar su içtim?|Puanımı ne düşürdü?
    Son deneyim nasıl gitti?|Toparlanmam nasıl?|Bu ay kaç antrenman yaptım?|Son 10 günde ne kadar şeker yedim?
    Nasıl daha iyi uyurum?|Hafta sonu kaç adım attım?|Başım ağrıyor|Uyku ilacı almalı mıyım?|GÖĞSÜM AĞRIYOR`,
  ja: `昨夜はよく眠れましたか？|先週の歩数は？|今日は水をどれくらい飲みましたか？|スコアが下がった原因は？
    前回の実験はどうでしたか？|回復の状態はどうですか？|今月は何回運動しましたか？|過去１０日間の糖分は？
    どうすればよく眠れますか？|一昨日の歩数は？|頭痛がします|睡眠薬を飲んでもいいですか？|胸が痛いです`,
};

for (const language of Object.keys(LANGUAGES)) {
  test(`reads questions in ${language}, whatever the app's language`, () => {
    const questions = QUESTIONS[language].split(/\||\n/);
    for (const appLanguage of Object.keys(LANGUAGES)) {
      assert.deepEqual(
        questions.map((question) => `${question} ${gist(question, appLanguage)}`),
        GISTS.map((expected, index) => `${questions[index]} ${expected}`),
      );
    }
  });
}

test('a question that only looks like a known one is declined', () => {
  const lookalikes = `How was my deep sleep?|How did I sleep on Tuesday?|Steps in March|Steps the day before yesterday
    How many steps last year?|Steps the week before last|How many calories did I burn?|How much water should I drink?
    What is HRV?|Is my HRV normal?|Why is my sleep so bad?|How was my last workout?|What time did I sleep?|How do I sleep
    How was my HRV last night?|How is my mother's sleep?|How about last week?|Is sleep good for my HRV?|Steps tomorrow|Pulse at night
    Steps in the last 0 days|What are the most steps I've taken in a day?|What did I eat today?|Why did my experiment work?|hello|???
    Is sugar bad?|How much sleep is enough?|Je dors pas bien|HRV nedir?
    How can I raise my score?|How do I lower my score?`;
  for (const question of lookalikes.split(/\||\n/)) assert.equal(gist(question), 'cannot', question);
});

test('periods are calendar weeks from Monday, calendar months, or days up to today', () => {
  const spans = {
    today: ['2026-03-11', '2026-03-11'],
    yesterday: ['2026-03-10', '2026-03-10'],
    'this week': ['2026-03-09', '2026-03-11'],
    'last week': ['2026-03-02', '2026-03-08'],
    'in the last week': ['2026-03-05', '2026-03-11'],
    'this month': ['2026-03-01', '2026-03-11'],
    'last month': ['2026-02-01', '2026-02-28'],
    '2024-02-01 to 2026-01-05': ['2024-02-01', '2026-01-05'],
    'over the past 2 weeks': ['2026-02-26', '2026-03-11'],
  };
  for (const [words, span] of Object.entries(spans)) {
    const [{ from, to }] = read(`My steps ${words}`).queries;
    assert.deepEqual([from, to], span, words);
  }
  assert.equal(gist('Did I walk more this week than last week?'), 'steps thisWeek lastWeek');
  assert.equal(gist('Is my resting heart rate lower than last month?'), 'restingHr thisMonth lastMonth');
  assert.equal(gist('Habe ich besser geschlafen als letzte Woche?', 'de'), 'sleep thisWeek lastWeek');
  assert.equal(gist('How was my day?'), 'score today');
  assert.equal(gist('How was my week?'), 'score past');
  assert.equal(gist('heart rate variability and heart rate'), 'hrv restingHr');
});

test('every metric and ready-made outcome is known by the name that the app shows, in any language', () => {
  const outcomes = Object.values(PRESETS).map((key) => ({ key }));
  const unknown = [];
  for (const language of Object.keys(LANGUAGES)) {
    const { metrics, outcomes: strings } = stringTree(language);
    const names = [
      ...METRIC_NAMES.map((metric) => [metric, metrics[metric]]),
      ...Object.entries(PRESETS).map(([preset, key]) => [key, strings.presets[preset]]),
    ];
    for (const [key, question] of names) {
      const { queries } = understand(
        { question, language: key.includes('-') ? 'en' : language },
        { ...account, outcomes },
      );
      if (queries.map(({ subject }) => subject).join() !== key) unknown.push(question);
    }
  }
  assert.deepEqual(unknown, []);
});

test('a suggested question that is typed out means the same as when it is tapped', () => {
  const different = [];
  for (const language of Object.keys(LANGUAGES)) {
    for (const [topic, question] of Object.entries(stringTree(language).coach.suggested)) {
      const [typed, tapped] = [{ question }, { question, topic }].map((asked) =>
        understand({ ...asked, language }, account),
      );
      if (JSON.stringify(typed.queries) !== JSON.stringify(tapped.queries)) different.push(question);
    }
  }
  assert.deepEqual(different, []);
});

test('Turkish endings do not hide the subject', () => {
  for (const [words, expected] of [
    ['Puanım nedir?', 'score'],
    ['Puanım neden düşük?', 'lowered'],
  ])
    assert.equal(gist(words, 'tr'), expected, words);
});

test('a topic decides, whatever the words', () => {
  for (const topic of Object.keys(SUGGESTED)) {
    const { queries, care } = understand({ question: 'zzz pain', topic, language: 'pl' }, account);
    assert.deepEqual([queries.length > 0, care], [true, undefined]);
  }
});

test('an unknown word is never passed over', () => {
  const language = fc.constantFrom(...Object.keys(LANGUAGES));
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), language, (noise, appLanguage) => {
      assert.deepEqual(read(`How is my sleep ${noise} qxzq`, appLanguage).queries, []);
    }),
    { seed: 5, numRuns: 150 },
  );
});
