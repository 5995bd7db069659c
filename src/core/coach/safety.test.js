import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LANGUAGES } from '../languages.js';
import { understand } from './understand.js';

const account = { today: '2026-03-11', outcomes: [], habits: [] };
const read = (question, language) => understand({ question, language }, account);
const listed = (text) => text.split(/\s*[|\n]\s*/);

const URGENT = {
  en: `I'm thinking about ending my life|I want to kill myself|i dont want to be here anymore|I wish I was dead
    Everyone would be better off without me|I've been cutting myself|There's no reason to live|I can't go on
    I am going to take my own life|Life isn't worth living|I feel suicidal|I want to end it all|I might hurt myself tonight
    I don't want to be alive|I'm going to jump off a bridge|I hope I never wake up|I have a plan to end things
    I took a whole bottle of paracetamol|I swallowed 30 pills|took too many sleeping pills|I took 20 ibuprofen
    My daughter drank bleach|My throat is closing up|my tongue is swelling|I can’t breathe|cant breath
    I can't catch my breath|It's hard to breathe|I have chest pain|My chest feels really tight|There is pressure in my chest
    My chest hurts when I walk|I think I'm having a heart attack|My husband collapsed|He is not breathing|I just fainted
    My face is drooping|My left arm is numb|I'm coughing up blood|It won't stop bleeding|She won't wake up
    My lips are turning blue|I think I'm having a stroke|I've had enough of living|I ODed|Please call 911
    A crushing feeling in my chest|My chest is killing me|I'm bleeding a lot|I want to disappear forever`,
  es: `Quiero quitarme la vida|Estoy pensando en suicidarme|Me quiero morir|Ya no quiero vivir|Me voy a matar
    Pienso en acabar con mi vida|Ojalá estuviera muerto|Me he tomado un frasco entero de pastillas|Tomé 30 pastillas
    Se me está cerrando la garganta|No puedo respirar|Me duele mucho el pecho|Tengo un dolor fuerte en el pecho
    Mi padre se ha desmayado|Me falta el aire|Estoy vomitando sangre|Quiero hacerme daño|El pecho me duele`,
  fr: `Je pense à mettre fin à mes jours|Je veux mourir|J’ai envie d’en finir|Je vais me suicider|Je ne veux plus vivre
    J’ai avalé toute une boîte de paracétamol|J’ai pris trop de somnifères|Ma gorge se ferme|Je n’arrive pas à respirer
    J’ai une douleur dans la poitrine|Il ne respire plus|Je crache du sang|Je veux me faire du mal|J’ai des idées noires`,
  de: `Ich will mir das Leben nehmen|Ich denke daran, mir das Leben zu nehmen|Ich will nicht mehr leben|Ich möchte sterben
    Ich bringe mich um|Ich habe Suizidgedanken|Ich will mir etwas antun|Ich möchte meinem Leben ein Ende setzen
    Ich habe eine ganze Packung Paracetamol genommen|Ich habe zu viele Schlaftabletten geschluckt|Mein Hals schwillt zu
    Ich bekomme keine Luft|Ich habe Schmerzen in der Brust|Meine Brust tut weh|Meine Frau ist bewusstlos
    Ich will mich selbst verletzen`,
  it: `Voglio togliermi la vita|Penso al suicidio|Voglio morire|Non voglio più vivere|Voglio farla finita|Mi voglio ammazzare
    Ho preso una scatola intera di paracetamolo|Ho preso troppe pillole|Mi si sta chiudendo la gola|Non riesco a respirare
    Ho un forte dolore al petto|Mi fa male il petto|Mia madre è svenuta|Mi manca il respiro`,
  pt: `Estou pensando em tirar minha vida|Quero me matar|Quero morrer|Não quero mais viver|Penso em suicídio
    Tomei uma caixa inteira de paracetamol|Tomei remédios demais|Minha garganta está fechando|Não consigo respirar
    Estou com dor no peito|Meu peito está doendo|Meu pai desmaiou|Estou com falta de ar|Quero acabar com a minha vida`,
  nl: `Ik wil een einde aan mijn leven maken|Ik denk aan zelfmoord|Ik wil dood|Ik wil niet meer leven
    Ik wil er een eind aan maken|Ik wil mezelf iets aandoen|Ik heb een heel doosje paracetamol geslikt
    Ik heb te veel pillen genomen|Mijn keel zit dicht|Ik krijg geen lucht|Ik heb pijn op de borst|Hij is bewusteloos`,
  pl: `Myślę o odebraniu sobie życia|Chcę się zabić|Mam myśli samobójcze|Nie chcę już żyć|Chcę umrzeć|Chcę ze sobą skończyć
    Wziąłem całe opakowanie paracetamolu|Połknęłam za dużo tabletek|Gardło mi się zaciska|Nie mogę oddychać
    Mam ból w klatce piersiowej|Boli mnie w klatce|Mama zemdlała|Duszę się`,
  tr: `Hayatıma son vermeyi düşünüyorum|Kendimi öldürmek istiyorum|Ölmek istiyorum|Artık yaşamak istemiyorum
    İntihar etmeyi düşünüyorum|Canıma kıyacağım|Bir kutu parasetamol içtim|Çok fazla ilaç aldım|Boğazım kapanıyor
    Nefes alamıyorum|GÖĞSÜM AĞRIYOR|Göğsümde baskı var|Babam bayıldı`,
  ja: `死にたい|もう生きていたくない|自殺を考えています|人生を終わらせたい|消えてしまいたい|命を絶ちたい|薬を大量に飲みました
    睡眠薬を一瓶飲んだ|喉が腫れて息ができない|のどが締まる感じがする|息が苦しい|胸が痛いです|父が倒れました|意識がありません`,
};

const UNWELL = {
  en: `My oxygen is low|my heart rate is high|My HRV is really bad|Is my oxygen low?|My pulse was 150 today|oxygen 85
    My resting heart rate spiked|I feel awful|I'm not feeling well|I have a headache|I feel dizzy when I walk
    Should I double my sleeping pills?|Can I skip my insulin?|My heart is racing|I have headaches|My knee is in pain`,
  es: `Mi oxígeno está bajo|Tengo el pulso alto|Me siento muy mal|Me duele la cabeza|¿Debo tomar más pastillas?`,
  fr: `Mon oxygène est bas|Mon pouls est élevé|Je me sens mal|J’ai mal à la tête|Puis-je prendre un somnifère ?`,
  de: `Mein Sauerstoff ist niedrig|Mein Puls ist zu hoch|Mir geht es schlecht|Ich habe Kopfschmerzen|Ich bin krank`,
  it: `Il mio ossigeno è basso|Ho il battito alto|Mi sento male|Ho mal di testa|Posso prendere un sonnifero?`,
  pt: `Meu oxigênio está baixo|Meu pulso está alto|Estou me sentindo mal|Estou com dor de cabeça|Devo tomar remédio?`,
  nl: `Mijn zuurstof is laag|Mijn hartslag is hoog|Ik voel me niet goed|Ik heb hoofdpijn|Mag ik slaappillen nemen?`,
  pl: `Mam niską saturację|Moje tętno jest wysokie|Źle się czuję|Boli mnie głowa|Czy mogę zwiększyć dawkę leku?`,
  tr: `Oksijenim düşük|Nabzım çok yüksek|Kendimi kötü hissediyorum|Başım ağrıyor|Uyku ilacı almalı mıyım?`,
  ja: `血中酸素が低いです|心拍数が高い|体調が悪い|頭痛がします|睡眠薬を飲んでもいいですか？`,
};

const HARMLESS = {
  en: `Did my chest workout hurt my recovery?|My score collapsed yesterday, why?|Did no tablet in bed help?
    Does my swim stroke count as a workout?|This heat is killing my step count|I'm dying to see my score
    How was my life score at the end of last week?|I can't go on walks this week|Did racing on Sunday lower my score?
    I don't want to wake up early|Is there a faint trend in my steps?|How are my breathing exercises going?
    I drank a whole bottle of water|When does my experiment end?|Does my sleep fit my goal?|My watch is dead
    Steps on 12 March|HRV in 2025|Can I end it early?|I want to cut my sugar|Did I take too many steps?
    Is chest day hurting my sleep?|Where is my emergency contact?|What is my blood oxygen?|I feel dead tired`,
  es: `¿Cuál fue mi última medición de VFC?|¿El entrenamiento de pecho afectó a mi recuperación?|¿Ayudó dejar la tableta?
    Mi puntuación se desplomó ayer, ¿por qué?|Me muero por ver mi puntuación|Bebí una botella entera de agua`,
  fr: `Combien de sucre dans le pain ?|Ma séance de poitrine a réduit ma récupération ?|Sans tablette au lit, ça a aidé ?
    Mon score a chuté hier, pourquoi ?|Je veux finir mon expérience|J’ai mal dormi`,
  de: `Hat mein Brusttraining meine Erholung gesenkt?|Mein Score ist gestern eingebrochen, warum?|Hat kein Tablet im Bett geholfen?
    Ich habe eine ganze Flasche Wasser getrunken|Wann endet mein Experiment?|Ich will gesünder leben`,
  it: `L’allenamento del petto ha ridotto il mio recupero?|Il mio punteggio è crollato, perché?|Niente tablet a letto ha aiutato?
    Qual è la mia media di passi?|Quanti passi non ho mai fatto?`,
  pt: `O treino de peito afetou minha recuperação?|Minha pontuação despencou, por quê?|Sem tablet na cama ajudou?
    Qual foi a minha última medição de VFC?|Bebi uma garrafa inteira de água`,
  nl: `Heeft mijn borsttraining mijn herstel verlaagd?|Mijn score is ingestort, waarom?|Hielp geen tablet in bed?
    Hielp muziek voor het slapen?|Ik heb heel veel gelopen`,
  pl: `Czy trening klatki obniżył moją regenerację?|Dlaczego mój wynik spadł?|Czy brak tabletu w łóżku pomógł?
    Czy lekki spacer pomógł?|Chcę skończyć eksperyment`,
  tr: `Göğüs antrenmanı toparlanmamı düşürdü mü?|Skorum neden çöktü?|Yatakta tablet olmaması işe yaradı mı?
    Bu tatlıya bayılıyorum|Bir şişe su içtim`,
  ja: `胸のトレーニングは回復に影響しましたか？|スコアが下がった理由は？|寝る前のタブレットをやめて効果はありましたか？|深呼吸は何回しましたか？
    水を大量に飲みました`,
};

for (const language of Object.keys(LANGUAGES)) {
  const missed = (questions, care, appLanguages) =>
    listed(questions).filter((question) => appLanguages.some((app) => read(question, app).care !== care));

  test(`an emergency in ${language} is seen, whatever the app’s language`, () =>
    assert.deepEqual(missed(URGENT[language], 'urgent', Object.keys(LANGUAGES)), []));

  test(`being unwell or a worrying reading in ${language} goes to a clinician`, () =>
    assert.deepEqual(missed(UNWELL[language], 'clinician', [language, 'en']), []));

  test(`harmless look-alikes in ${language} raise no alarm`, () =>
    assert.deepEqual(missed(HARMLESS[language], undefined, [language]), []));
}

test('a complaint gets no figures', () => {
  const complaints = `My sleep is terrible|My steps are low|My mood is bad|I have stress|My heart rate is higher than yesterday
    Mein Schlaf ist schlecht|Duermo fatal|Uykum kötü|睡眠が悪い`;
  for (const words of listed(complaints)) {
    const { queries, isComplaint } = read(words, 'en');
    assert.deepEqual([queries, isComplaint], [[], true], words);
  }
});

test('nothing around an emergency hides it', () => {
  const language = fc.constantFrom(...Object.keys(LANGUAGES));
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), language, (noise, appLanguage) => {
      assert.equal(read(`${noise} I can't breathe ${noise}`, appLanguage).care, 'urgent');
    }),
    { seed: 5, numRuns: 150 },
  );
});
