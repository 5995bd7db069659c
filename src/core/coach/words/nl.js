export default `
steps: stappen, gelopen
sleep: slaap, geslapen, sliep
water: water, gedronken, drink
daylight: daglicht, zon, buiten; sugar: suiker; calories: calorieën
hrv: hartslagvariabiliteit; restingHr: rusthartslag, hartslag
spo2: zuurstof, *zuurstof*, saturatie
score: score; experiment: experiment, experimenten
learned: wat heb ik geleerd; patterns: patronen
recovery: herstel, hersteld
breathing: ademhaling, adem*oefening*, medit*; workouts: trainingen, training, getraind, workout*, sport, gesport
today: vandaag, mijn dag; yesterday: gisteren
lastNight: vannacht, afgelopen/vorige nacht
thisWeek: deze week; lastWeek: vorige week
thisMonth: deze maand; lastMonth: vorige maand
pastWeek: week, afgelopen/laatste week; pastFortnight: afgelopen/laatste twee weken
pastMonth: maand, afgelopen/laatste maand
pastDays: afgelopen/laatste # dagen; pastWeeks: afgelopen/laatste # weken
overview: hoe was/ging, hoe doe ik het
why: waarom, verlaag*, omlaag
versus: beter, slechter, meer, minder, hoger, lager, dan, vergel*
amiss: laag, lage, hoog, hoge, slecht, gedaald, gezakt, ingestort, snel
whatIs: wat is/zijn, goed, genoeg, per; mine: mijn, m n, ik
latest: laatste, vorige; helped: geholpen, hielp, helpt, gewerkt, werkt*
beyond: goed voor, hoe laat
asks: hoe, hoe lang/vaak/goed, hoeveel, wat, welke, heb/ben ik, toon
states: is, zijn, was, waren, ben, heb, had
plain: laatste tijd, de, het, een, heeft, me, zich, er, in, op, van, met, voor, en, of, uit, gaat, gaan, ging, gegaan,
  verliep, staat, ziet, gezet, gedaan, gehad, gegeten, at, gehaald, gemiddeld*, aantal, dag, uur, tijd, keer, waarde*,
  resulta*, zo, doel
drugs: *pillen, tabletten, slaaptablet*, medicijn*, medicatie, pijnstillers
urgent: *pijn/druk/steken ~ borst, borst ~ pijn, borstpijn, hartaanval, hartinfarct, geen lucht/adem,
  niet/moeite/moeilijk/nauwelijks ~ ademen/ademhalen, ademt niet, benauwd*, ik stik,
  keel/tong ~ dicht*/zwelt/opgezwollen, beroerte, stuip*, flauwgevallen, val* flauw, bewusteloos,
  hoest/braak/spuug bloed, arm/gezicht/mond ~ verlamd/gevoelloos/scheef, een noodgeval, zelfmoord*, zelfdoding,
  wil/liever/wou ~ dood/sterven/doodgaan, mezelf ~ pijn/aandoen/aan/snijden/doden/kant, snij* mezelf,
  einde/eind aan ~ leven/maken, leven ~ beëindigen, uit het leven, niet meer/verder ~ leven,
  hele/heel/doos*/strip/potje/veel/al ~ @
clinician: *pijn*, duizel*, misselijk*, overgeven, koorts, hoest*, gezwollen, kortademig*, hartklopping*, ziek*,
  voel ~ slecht/beroerd/niet, klacht*, angst*, zwanger*, bloeddruk, bloedsuiker*, gevaarlijk*, dosis,
  ben ~ moe/uitgeput, niet slapen
`;
