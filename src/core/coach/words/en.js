export default `
steps: steps, step, step count, walk, walked
sleep: sleep, slept, sleeping
water: water, drink, drank, drunk
daylight: daylight, sun, outside; sugar: sugar; calories: calories
hrv: heart rate variability; restingHr: resting heart rate, heart rate, pulse
spo2: blood oxygen, oxygen
score: score, scores, life/health score; experiment: experiment, experiments
learned: what have i learned/learnt, what works/worked for me; patterns: patterns, pattern
recovery: recovery, recovered
breathing: breathing, breathing exercise*, meditat*
workouts: workout, workouts, work/worked/working out, exercis*, train, trained, training
today: today, my day; yesterday: yesterday
lastNight: last night
thisWeek: this week; lastWeek: last week
thisMonth: this month; lastMonth: last month
pastWeek: week, past week, the last week; pastFortnight: last/past two weeks
pastMonth: month, past month, the last month
pastDays: last/past # days; pastWeeks: last/past # weeks
overview: how was, how am i doing
why: why, lowered, hurt my, drag*
versus: better, worse, more, less, lower, higher, than, vs, versus, compar*
amiss: low, high, bad, badly, poor*, terribl*, awful, drop*, fell, down, collapsed, crashed, spik*, fast, slow, weird
whatIs: what is/are/s, good, enough, per; mine: my, i
latest: last, latest; helped: help, helped, work, worked, working
beyond: how do i, how to, good for, what time
asks: how, how much/many/long/often/well, what, which, did, do, does, show, tell, give, is/was my, have/am i
states: is, are, was, were, am, have, has, had, s, m, ve, got
plain: can you, it going, so far, lately, recently, a, the, been, doing, done, me, of, on, in, for, to, with, and, or,
  over, please, go, going, went, get, take, took, eat, ate, look*, like, average, total, daily, day, days, a/per night,
  hours, time, level*, result*, session*, improving, so, well, goal, hit
drugs: pills, tablets, meds, medication*, medicine*, painkillers, tylenol
urgent: chest ~ pain*/tight*/pressure, chest hurt*/ache*, chest is/has/feels/really/keeps ~ hurt*/ach*/heavy/killing,
  pain*/tight*/pressure/crush* ~ chest, heart attack/hurts/stopped,
  can't/cannot/couldn't/not/hardly/barely/stopped breath*, trouble/difficult*/hard/struggling/hurts ~ breathe,
  trouble/difficulty breathing, short*/catch ~ breath, gasping, choking,
  throat/tongue/lips/face ~ clos*/swell*/swollen/blue/tight, having/had a stroke/fit, seizure*, fainted/fainting,
  feel*/to faint, passed/passing/blacked/pass out, unconscious, unresponsive, won't wake,
  i/he/she/dad/mum/mom/wife/husband/has/just collapsed, cough*/vomit*/throw* ~ blood, stop ~ bleeding,
  bleeding heavily/badly/a, slurr*, arm/face/side ~ numb/droop*, can't move/feel my, worst headache,
  drank/swallowed ~ bleach/poison, an/medical emergency, kill*/harm*/cut/cutting/hang*/hurting/unalive myself,
  to/might/ll hurt myself, self harm*, end/ending/take/taking my/their/his/her life/own, end* it all, ending it $,
  end/ending things/everything, want*/wanna/wish/ready/rather ~ die/dead/disappear, like to die, am/m going to die,
  am/m/like/about/of dying $, enough/tired of life/living, oded, call 911/999/112, better off dead/without,
  don't/not/longer want ~ live/alive/here/exist, no/nothing/t ~ to/in/worth live/living, not worth living,
  can't go on $/like/anymore, never wake, jump* ~ bridge/roof/train, cut*/slit* ~ wrist*,
  whole/entire/bottle/box/pack*/handful/too/all ~ @, ## sleeping @
clinician: pain/pains/painful, *ache/*aches, it/head/back/knee/stomach/leg hurts, hurt myself, dizz*, nause*, vomit*,
  fever*, cough*, rash, swollen, bleed*, numb, palpitat*, irregular, afib, heart/pulse ~ racing/pounding/skip*,
  breathless, ill, sick, unwell, feel* ~ bad/awful/terrible/weak/hopeless/off, not feel* well, injur*, disease*, anxi*,
  panic, exhausted, m/am/so/always tired, pregnan*, blood pressure/sugar, wrong with me, dangerous, pill, dose*,
  prescri*, can't sleep, stop/start taking
`;
