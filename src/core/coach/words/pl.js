export default `
steps: kroki, krok*
sleep: sen, snu, spałem, spałam, śpię
water: woda, wody, wodę, wypił*, piłem, piłam
daylight: światło dzienne, światł*, światł* dzienn*, słońc*; sugar: cukier, cukru, cukrem; calories: kalorie, kalori*
hrv: zmienność tętna; restingHr: tętno, tętna, tętnem, puls, pulsu
spo2: tlen, tlenu, tlen* we krwi, saturacj*, natlenieni* krwi
score: wynik, wyniku; experiment: eksperyment, eksperyment*, wynik* eksperyment*
learned: wnioski, co u mnie działa; patterns: wzorce
recovery: regeneracj*
breathing: oddech, ćwicze* oddechow*, oddechow*, medyt*; workouts: treningi, trening*, trenował*, trenuję
today: dziś, dzisiaj, dzisiejsz*, mój dzień; yesterday: wczoraj, wczorajsz*
lastNight: ostatniej/zeszłej/tej/minionej nocy, dziś/dzisiaj/wczoraj w nocy
thisWeek: tym/ten/tego tygod*/tydzień; lastWeek: zeszł*/poprzedni* tygod*/tydzień
thisMonth: tym/ten/tego miesiąc*; lastMonth: zeszł*/poprzedni* miesiąc*
pastWeek: tydzień, ostatni* tydzień/tygodniu; pastFortnight: ostatni* dwa/dwóch tygod*
pastMonth: miesiąc, ostatni* miesiąc*
pastDays: ostatni* # dni*; pastWeeks: ostatni* # tygod*
overview: jak mi idzie/poszło
why: dlaczego, obniżył*
versus: lepiej, gorzej, więcej, mniej, niż, porówna*
amiss: nisk*, wysok*, źle, zły, zła, złe, słab*, spad*, szybk*
whatIs: co to, czym jest; mine: mój, moj*, moi*
latest: ostatni*; helped: pomógł, pomogł*, pomaga, zadziałał*, działa
beyond: dobr* na/dla
asks: jak, jak długo/często/dużo, czy, co, ile, jaki*, jaka, pokaż
states: jest, są, był*, mam, ma, miał*
plain: ostatnio, w ciągu, w, z, ze, na, do, o, i, a, przez, mi, się, idzie, idą, poszedł, poszło, wypadł*, wygląda*,
  wynosi*, zrobił*, zjadł*, średni*, dzień, dziennie, godzin*, czasu, razy, poziom*, liczba, spoczynkow*, tak, taki,
  dobrze, wystarczająco, cel
drugs: leki, leków, leku, lekarstw*, tabletki, tabletek
urgent: ból*/boli/ucisk*/kłu*/ściska ~ klat*/piersi*, zawał*, atak serca,
  mogę/może/trudno*/ciężko ~ oddychać/oddychaniem, nie oddycha, duszno*, duszę/dusi się, się duszę,
  brak*/złapać ~ tchu/oddechu/powietrza, gardło/język ~ puchnie/zaciska/zamyka, puchnie/zaciska/zamyka ~ gardło/język,
  udar*, drgawk*, zemdl*, mdleję, nieprzytomn*, przytomność, kaszlę/wymiotuję/pluję krwią, drętwieje ~ twarz/ręka,
  pogotowi*, karetk*, przedawkow*, samobój*, zabić/zabiję/powiesić/tnę się, się zabić/zabiję/powiesić/tnę,
  chcę/chciał*/wolał* ~ umrzeć, sobie krzywdę, odebr* sobie życi*, sobie życie odebrać, skończ* ze/z sobą/życiem,
  ze sobą skończ*, zakończ* ~ życi*, nie chc* ~ żyć, sensu żyć, całe/całą/opakowanie/dużo/garść/wszystkie ~ @
clinician: ból/bóle/bólu/bólów/boli/bolą, zawrot*, kręci ~ głowie, mdłości, wymiot*, gorączk*, kaszel, spuchn*, krwaw*,
  kołata*, chor*, źle się czuję, czuję się źle/słabo, objaw*, cukrzyc*, lęki, ciąży, *ciśnieni*, cukier/cukru we krwi,
  niebezpieczn*, dawk*, jestem ~ zmęczon*, mogę spać/zasnąć
`;
