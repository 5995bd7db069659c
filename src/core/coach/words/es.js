export default `
steps: pasos, caminé
sleep: sueño, dormí, dormido, duermo
water: agua, bebí, bebido
daylight: luz natural/solar, luz, luz del día, sol; sugar: azúcar; calories: caloría, calorías
hrv: vfc, variabilidad, variabilidad cardíaca; restingHr: frecuencia cardíaca, pulso, pulsaciones
spo2: oxígeno en sangre, oxígeno, saturación
score: puntuación; experiment: experimento, experimentos
learned: qué he aprendido, qué me funciona; patterns: patrones
recovery: recuperación
breathing: respiración, ejercicio/ejercicios de respiración, medita*; workouts: entren*, ejercicio, ejercicios
today: hoy, mi día; yesterday: ayer
lastNight: anoche, esta/última noche, noche pasada
thisWeek: esta semana; lastWeek: semana pasada
thisMonth: este mes; lastMonth: mes pasado
pastWeek: semana, última semana; pastFortnight: últimas dos semanas
pastMonth: mes, último mes
pastDays: últimos # días; pastWeeks: últimas # semanas
overview: cómo voy/fue, qué tal
why: por qué, qué bajó, qué ha bajado
versus: mejor, peor, más, menos, compar*
amiss: baj*, alto, alta, mal, malo, mala, fatal, cayó, caído, desplom*, rápido
whatIs: qué es/son, es suficiente; mine: mi, mis
latest: último, última; helped: funcionó, funciona, ayudó, ayuda
beyond: qué hora
asks: cómo, cuál*, cuánt*, dime, muestra*
states: es, son, era, está, están, estoy, tengo, tuve, he, ha
plain: últimamente, el, la, los, las, un, una, de, del, en, a, al, con, y, o, por, que, me, fue, estado, han, ido, va,
  van, salió, di, dado, hice, hecho, comí, tomé, consum*, media, promedio, total, día, horas, tiempo, veces, nivel,
  reposo, medición, resultado*, tan, bien, suficiente, objetivo
drugs: pastillas, píldoras, medicament*, medicación, somníferos
urgent: dolor*/duele/presión/opresión/aprieta ~ pecho, pecho me duele, infarto, ataque al corazón,
  puedo/puede/cuesta/dificultad ~ respirar, no respira, falta ~ aire, ahog*, garganta ~ cerr*/cierra/hinch*,
  cerr*/cierra/hinch* ~ garganta/lengua, ictus, derrame cerebral, convulsi*, desmay*, inconsciente, no despierta,
  toso/tosiendo/vomit* sangre, de sangrar, brazo/cara ~ dormid*/caída, una emergencia, sobredosis,
  matarme/morirme/cortarme/ahorcarme, me ~ matar, quiero/quisiera/ganas/ojalá ~ morir*/muert*, hacerme/hago daño,
  quitar* la vida, acabar/terminar con todo, acabar/terminar con mi vida, no ~ quiero/pena ~ vivir/viviendo,
  mejor ~ muerto/muerta, me muero $, frasco/bote/caja/demasiad*/todas ~ @
clinician: dolor/dolores, duele*, mare*, náusea*, vómit*, fiebre, tos, hinchad*, palpitaci*, enferm*,
  siento/encuentro ~ mal/fatal, síntoma*, ansiedad, embaraz*, presión/tensión arterial, azúcar en sangre, peligros*,
  pastilla, dosis, estoy ~ cansad*, no puedo dormir
`;
