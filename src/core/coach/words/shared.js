// What counts in every language, with the ready-made outcomes by their names in each.
export default `
hrv: hrv
spo2: spo2
vo2max: vo2 max/maks, vo2, vo2max
calories: kcal
mood: mood, ánimo, humeur, stimmung, umore, humor, stemming, nastrój, ruh hali*, 気分
energy: energy, energía, énergie, enerji*, 活力
sleepQuality: sleep quality, calidad del sueño, qualité du sommeil, schlafqualität, qualità del sonno,
  qualidade do sono, slaapkwaliteit, jakość snu, uyku kalite*, 睡眠の質
stress: stress, estrés, estresse, stres, stresim, ストレス
focus: focus, concentración, concentration, konzentration, concentrazione, foco, concentratie, skupienie, odaklanma*,
  集中力
fallAsleep: time to fall asleep, tiempo en dormirse, temps d'endormissement, einschlafdauer, tempo per addormentarsi,
  tempo para adormecer, inslaaptijd, czas zasypiania, uykuya dalma süre*, 寝つくまでの時間
headaches: headaches, dolores de cabeza, maux de tête, kopfschmerzen, mal di testa, dores de cabeça, hoofdpijn,
  bóle głowy, baş ağrıları*, 頭痛の回数, 頭痛
weight: weight, peso, poids, gewicht, waga, vücut ağırlığ*, kilom, 体重
drugs: paracetamol*, ibuprofen*, aspirin*, melatonin*, insulin*, metformin*, antibio*, antidepres*
urgent: suicid*, overdos*, ambulan*, anaph*/anafila*, ## @
clinician: @, mg, diabet*, diagnos*, sympto*, depres*, migr*, insomn*, *apne*, asthma/asma/astma, ar*tmi*/arrhythm*
`;
