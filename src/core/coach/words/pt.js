export default `
steps: passo, passos
sleep: sono, dormi, dormido, durmo
water: água, bebi, bebido
daylight: luz do dia, luz, sol; sugar: açúcar; calories: caloria, calorias
hrv: vfc, variabilidade, variabilidade cardíaca; restingHr: frequência cardíaca, batimentos, pulso
spo2: oxigênio, oxigênio no sangue, saturação
score: pontuação; experiment: teste, testes, teste de hábito, experimento*, experiência*
learned: o que aprendi; patterns: padrões
recovery: recuperação
breathing: respiração, exercício/exercícios de respiração, medit*; workouts: treinos, trein*, exercício*
today: hoje, meu dia; yesterday: ontem
lastNight: noite passada, esta/essa/última noite, ontem à noite
thisWeek: esta/nesta/desta/essa/nessa semana; lastWeek: semana passada
thisMonth: este/neste/deste/esse/nesse mês; lastMonth: mês passado
pastWeek: semana, última semana; pastFortnight: últimas duas semanas
pastMonth: mês, último mês
pastDays: últimos # dias; pastWeeks: últimas # semanas
overview: como foi, como estou indo
why: por que, porque, que baixou
versus: melhor, pior, mais, menos, compar*
amiss: baix*, alto, alta, altos, mal, ruim, péssim*, caiu, caindo, despenc*, acelerad*
whatIs: o que é/são, é suficiente; mine: meu, minha, meus, minhas, eu
latest: último, última; helped: funcionou, funciona, ajudou, ajuda, deu certo
beyond: faz bem, que horas, teste de sangue/gravidez
asks: como, qual, quais, quant*, mostr*
states: são, era, está, estão, estou, tenho, tive
plain: ultimamente, o, a, os, as, um, uma, de, do, da, dos, das, em, no, na, nos, nas, ao, com, por, e, ou, que, me,
  foi, tem, vai, vão, anda*, indo, dei, fiz, comi, tomei, consum*, média, total, dia, horas, tempo, vezes, nível,
  repouso, resultado*, tão, bem, suficiente, meta
drugs: remédio*, comprimidos, pílulas, medicament*
urgent: dor/dores/dói/aperto/pressão ~ peito, peito ~ dói/doendo/apertado, enfarte, infart*, ataque cardíaco,
  consigo/consegue/dificuldade ~ respirar, não ~ respira/respirando, falta de ar, sufoc*, engasg*,
  garganta/língua ~ fech*/inch*, avc, um derrame, convuls*, desmai*, inconsciente, toss*/vomit* sangue, de sangrar,
  braço/rosto ~ dormente/caído, uma emergência, sobredos*, me matar/cortar/enforcar, matar me,
  quero/queria/vontade ~ morrer/morto/morta, quero/vou/em me machucar, tirar/acabar ~ minha vida, tirar a própria vida,
  acabar com tudo, não ~ quero/aguento/pena ~ viver, inteir*/caixa/cartela/frasco/muitos/todos ~ @, @ demais
clinician: dor/dores/dói/doendo, tont*, náusea*, enjo*, vómit*, febre, tosse, inchad*, sangra*, palpitaç*,
  doente/doença*, sinto/sentindo/passando ~ mal, não ~ sinto bem, sintoma*, ansiedade, grávida,
  pressão alta/baixa/arterial, glicemia, perigos*, dose*, estou ~ cansad*, consigo dormir
`;
