export default `
steps: adım, adım*
sleep: uyku, uykum*, uyudum, uyuyorum
water: su, suyu, suyum*, içtim
daylight: gün ışığı, gün ışığ*, güneş*; sugar: şeker, şekeri, şekerim*; calories: kalori, kalori*
hrv: khd, kalp hızı değişkenli*; restingHr: nabız, nabz*, kalp hız*, kalp atış hız*
spo2: oksijen, oksijen*, kan* oksijen*
score: skor, skor*, puan*; experiment: deney, deney*
learned: ne öğrendim; patterns: örüntüler, örüntü*
recovery: toparlan*
breathing: nefes egzersizi, nefes egzersiz*/seans*, meditasyon*; workouts: antrenman, antrenman*, egzersiz*, spor
today: bugün, bugünkü, günüm; yesterday: dün, dünkü, düne
lastNight: dün/geçen/bu gece/geceki
thisWeek: bu hafta/haftaki/haftayı; lastWeek: geçen hafta/haftaki/haftaya/haftayla/haftadan
thisMonth: bu ay/ayki/ayın; lastMonth: geçen ay/ayki/aya/aydan
pastWeek: haftam, son hafta/haftada; pastFortnight: son iki hafta*
pastMonth: son ay/ayda
pastDays: son # gün*; pastWeeks: son # hafta*
overview: nasıl gidiyorum/geçti
why: neden, düşürdü, düşürüyor
versus: daha, göre, karşılaştır*
amiss: düşük, yüksek, kötü, berbat, düştü, düşüyor, çöktü, hızlı
whatIs: ne demek, hrv/khd/spo2/vo2max/uyku/kalori/nabız/skor/max nedir; mine: benim, m, im, um
latest: son, en son, sonuncu; helped: işe yaradı/yarıyor
beyond: saat kaçta, iyi gelir
asks: nasıl*, ne, ne kadar, neydi, nedir, kaç, kaçtı, mı, mu, mıyım, muyum, göster*
states: var, oldu
plain: son zamanlarda, ben, ve, ile, bir, için, de, da, gidiyor, gitti, geçti, attım, yaptım, aldım, yedim, tüket*,
  ortalama*, toplam*, günlük, saat, süre*, kez, sayı*, değer*, dinlenme, sonuc*, iyi, az, çok, fazla, yeter*, hedef*
drugs: ilac*, hap, hapı, haplar*, parasetamol*
urgent: göğ* ~ ağrı*/sıkış*/baskı*, kalp kriz*, nefes alam*/almıyor/darlığ*, nefes* ~ zorlan*/daral*, boğuluyor*,
  boğaz*/dilim ~ kapan*/şiş*/tıkan*, felç, inme/nöbet geçir*, bayıldı*/bayılacak*/bayılmak, bilinc* ~ kayb*/kapalı,
  kan kus*/tükür*, kanama* durmuyor, kolum/yüzüm ~ uyuş*, acil durum/yardım, aşırı doz*, intihar*,
  kendimi öldür*/as*/kes*, ölmek isti*, keşke ölsem, kendime zarar, hayatıma/yaşamıma son, canıma kıy*, yaşamak istemi*,
  yaşamanın anlamı yok, kutu*/şişe/avuç/bütün/tüm/fazla ~ @
clinician: ağrı*, acıyor, baş* dön*, bulan*, kustum, ateşim, öksür*, kanama*, çarpıntı*, hasta*, kötü/iyi hisse*,
  belirti*, diyabet*, kaygı*, halsiz*, hamile*, tansiyon*, kan şeker*, tehlikeli*, doz*, yorgunum, uyuyam*
`;
