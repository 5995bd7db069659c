export default `
steps: schritte, schritten, schrittzahl
sleep: schlaf, schlafe, geschlafen
water: wasser, getrunken
daylight: tageslicht, sonne, draußen; sugar: zucker; calories: kalorien
hrv: hfv, herzfrequenzvariabilität; restingHr: ruhepuls, herzfrequenz, puls
spo2: blutsauerstoff, sauerstoff*
score: score; experiment: experiment, experiment*
learned: was habe ich gelernt; patterns: muster
recovery: erholung, erholt
breathing: atemübungen, atemübung, medit*; workouts: training, trainings, trainiert, workout*, sport
today: heute, heutig*, mein tag; yesterday: gestern, gestrig*
lastNight: letzte/letzten/vergangene/heute/gestern nacht
thisWeek: diese/dieser woche; lastWeek: letzte/letzter/vorige woche, vorwoche
thisMonth: diesen/diesem/dieser monat; lastMonth: letzte*/vorigen monat
pastWeek: woche, letzten woche; pastFortnight: letzten zwei wochen
pastMonth: monat
pastDays: letzte* # tage*; pastWeeks: letzte* # wochen
overview: wie war/lief
why: warum, gesenkt
versus: besser, schlechter, mehr, weniger, höher, als, vergl*
amiss: niedrig, hoch, schlecht, mies, tief, gesunken, gefallen, eingebrochen, schnell, erhöht
whatIs: was ist/sind, gut, genug, pro; mine: mein*, ich
latest: letzte*; helped: geholfen, hilft, gewirkt, funktioniert
beyond: gut für
asks: wie, wie viel*/lange/oft/gut, wieviel*, was, welche*, habe/bin ich, zeig*
states: ist, sind, war, waren, bin, habe, hab, hatte
plain: in letzter zeit, um, der, die, das, den, dem, ein, eine, es, hat, haben, mir, mich, sich, in, im, am, an, mit,
  von, zu, zur, bei, für, und, oder, aus, geht, läuft, laufen, lief, gelaufen, gegangen, gemacht, gegessen, steht,
  sieht, durchschnitt*, tag, stunden, zeit, wert*, ergebnis*, so, ziel
drugs: *tabletten, *pillen, medikament*, schlafmittel, schmerzmittel
urgent: brustschmerz*, brust ~ schmerz*/weh/eng, schmerz*/druck/enge*/stech* ~ brust, herzinfarkt, atemnot,
  keine/schlecht/kaum luft, nicht/kaum ~ atmen, atmet nicht, ersticke,
  hals/kehle/zunge ~ schwillt/schnürt/zu/zugeschwollen, schlaganfall, krampfanfall, ohnm*, bewusstlos*,
  ich/er/sie/vater/mutter ~ zusammengebrochen, huste/erbreche/spucke blut, blute* stark,
  arm/gesicht* ~ taub/hängt/gelähmt, ein notfall, notarzt, krankenwagen, überdos*, suizid*, selbstmord*,
  umbringen/umzubringen/erhängen, bringe/bring mich ~ um, mich ~ töten/ritzen, selbst verletz*, ritze mich,
  will/möchte/wäre/lieber ~ sterben/tot, mir ~ antun/anzutun, das leben ~ nehmen, nehme mir das leben,
  leben ~ beenden/ende, nicht mehr leben/aufwachen, keinen sinn mehr, ganze*/packung/schachtel/viele/alle ~ @
clinician: *schmerz*, *weh, schwind*, übel*, erbrech*, fieber, husten, geschwollen, kurzatmig*, herzrasen,
  herz rast/stolpert, krank*, fühle/geht ~ schlecht/elend/unwohl/nicht, verletzt, angst*, schwanger*, *blutdruck,
  blutzucker*, gefährlich*, schlaftablette, dosis, bin ~ müde/erschöpft, nicht schlafen/einschlafen
`;
