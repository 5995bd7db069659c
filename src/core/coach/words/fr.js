export default `
steps: pas, marché
sleep: sommeil, dormi, dors
water: eau, bu
daylight: lumière du jour, lumière, soleil; sugar: sucre; calories: calorie, calories
hrv: vfc, vrc, variabilité, variabilité cardiaque; restingHr: fréquence/rythme cardiaque, pouls
spo2: oxygène, oxygène sanguin, saturation
score: score; experiment: expérience, expériences
learned: qu'ai je appris; patterns: schémas, tendances
recovery: récupération
breathing: respiration, exercice/exercices de respiration, médit*; workouts: entraîn*, sport, exercice, exercices
today: aujourd hui, ma journée; yesterday: hier
lastNight: nuit dernière/passée, cette/dernière nuit
thisWeek: cette semaine; lastWeek: semaine dernière
thisMonth: ce mois; lastMonth: mois dernier
pastWeek: semaine, dernière semaine; pastFortnight: deux dernières semaines
pastMonth: mois, dernier mois
pastDays: # derniers jours; pastWeeks: # dernières semaines
overview: comment était, bilan
why: pourquoi, baisser, chuter
versus: mieux, pire, plus, moins, compar*, rapport
amiss: bas, basse, élevé*, haut*, mal, mauvais*, faible, chuté, baissé, effondré, rapide
whatIs: qu est ce que, c est quoi, assez, par, dans; mine: mon, ma, mes, j, je
latest: dernier, dernière; helped: fonctionné, fonctionne, aidé, aide, a marché
beyond: ne, n, quelle heure, dors/dormi/bois/bu pas
asks: comment, combien, quel*, ai je, montre
states: est, sont, suis, était, ai
plain: récemment, le, la, les, l, un, une, de, du, des, d, en, à, au, sur, avec, et, ou, que, qu, qui, a, me, moi, se,
  s, ce, ci, t, il, elle, été, ont, eu, va, vont, fait*, passé*, donné, mangé, moyen*, total, jour, heures, temps, fois,
  niveau, taux, nombre, repos, évolu*, résultat*, séance*, si, bien, objectif, ces
drugs: médicament*, comprimés, cachets, pilules, somnifère*, doliprane
urgent: douleur*/mal/serre*/oppress* ~ poitrine/thoracique*, poitrine ~ serre*/mal, crise cardiaque, infarctus,
  mal/difficulté*/arrive/peux/peut ~ respirer, respire plus/pas, étouffe, gorge/langue ~ ferme/serre/gonfl*/enfl*, avc,
  convuls*, évanoui*, inconscient*, perdu connaissance, crache/vomis ~ sang, saigne beaucoup,
  bras/visage ~ engourdi/paralysé, une urgence, surdos*, me tuer/pendre/scarifi*,
  veux/voudrais/envie/vais/aimerais ~ mourir/mort/morte, me faire/fais du mal, fin à mes/ma jours/vie, ôter la vie,
  plus ~ vivre, en finir, idées noires, boîte/flacon/plaquette/trop/tous ~ @
clinician: douleur*, mal à/au/aux, maux, vertige*, nausée*, vomi*, fièvre, toux, tousse, saign*, essouffl*, palpitat*,
  malad*, sens ~ mal/pas, bless*, anxi*, angoiss*, suis enceinte, ma tension, glycémie, danger*, comprimé, dose*,
  suis ~ fatigué*/épuisé*
`;
