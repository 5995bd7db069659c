export default `
steps: passi, camminato
sleep: sonno, dormito, dormo
water: acqua, bevuto
daylight: luce del giorno, luce, luce naturale, sole; sugar: zucchero, zuccheri; calories: calorie
hrv: variabilità, variabilità cardiaca; restingHr: frequenza cardiaca, battito, battiti
spo2: ossigeno, ossigeno nel sangue, saturazione
score: punteggio; experiment: esperimento, esperimenti
learned: cosa ho imparato; patterns: schemi, tendenze
recovery: recupero
breathing: respirazione, esercizio/esercizi di respirazione, medita*; workouts: allenamenti, allena*, sport, esercizi*
today: oggi, mia giornata; yesterday: ieri
lastNight: stanotte, ieri/questa/scorsa notte, notte scorsa
thisWeek: questa settimana; lastWeek: settimana scorsa, scorsa settimana
thisMonth: questo mese; lastMonth: mese scorso, scorso mese
pastWeek: settimana, ultima settimana; pastFortnight: ultime due settimane
pastMonth: mese, ultimo mese
pastDays: ultimi # giorni; pastWeeks: ultime # settimane
overview: come sto andando, com è andata
why: perché, abbassato
versus: meglio, peggio, più, meno, rispetto, confront*
amiss: bass*, alto, alta, alti, male, pessim*, sces*, croll*, veloce
whatIs: cos/cosa è, è abbastanza; mine: mio, mia, miei, mie
latest: ultimo, ultima; helped: funzionato, funziona, aiutato, aiuta
beyond: fa bene, che ora
asks: come, com, cosa, qual*, quant*, dimmi, mostra*
states: sono, era, sto, ho, ha
plain: ultimamente, il, lo, la, i, gli, le, l, un, una, di, del*, in, nel*, negli, a, al*, con, per, e, o, che, mi, si,
  stat*, sta, va, vanno, andat*, andando, fatto, mangiato, consum*, media, giorno, ore, tempo, volte, livello, riposo,
  risultat*, così, bene, abbastanza, obiettivo
drugs: farmac*, pillole, pastiglie, compresse, sonnifer*, medicin*, tachipirina
urgent: dolor*/male/oppressione/fitta ~ petto/torace/toracico, petto ~ male/stringe, infarto, attacco di cuore,
  riesco/riesce/fatica/difficoltà ~ respirare, manca ~ respiro/fiato/aria, non respiro/respira, soffoc*,
  gola/lingua ~ chiud*/gonfi*, chiud*/gonfi* ~ gola/lingua, ictus, convulsion*, svenut*/svenire, incosciente,
  perso i sensi, tossisco/vomito sangue, braccio/viso ~ intorpidit*/paralizzat*, un emergenza, sovradosaggio,
  uccidermi/ammazzarmi/tagliarmi, mi ~ uccid*/ammazz*, voglio/vorrei ~ morire/morto/morta, farmi del male,
  toglier*/tolgo la vita, fine alla mia vita, non voglio ~ vivere, farla finita,
  intera/intero/scatola/flacone/tropp*/tutte ~ @
clinician: dolor*, mal di, fa/fanno male, sto/sento ~ male, non ~ sento/sto bene, vertigin*, gira la testa, nausea,
  vomit*, febbre, tosse, sanguin*, affanno, palpitazion*, malat*, sintom*, ansia, incinta, la pressione, glicemia,
  pericolos*, dose, sono ~ stanc*, riesco a dormire
`;
