import type {solution as source} from '../en/solution';
import type {Translation} from '../types';

export const solution: Translation<typeof source> = {
  solvingTitle: 'Çözülüyor',
  solving: 'Sekiz sistem de deneniyor…',
  refining: 'Bir yol bulundu. Daha garantisi aranıyor…',
  openLesson: 'Bu sistemi öğren',
  aimCaption: 'İlk banttaki elmasa nişan alın',
  fineAim: 'Hassas hedef {{aim}}',
  mirrorAim: 'ayna görüntüsüne yarım top',
  cutAngle: '{{angle}} kesme',
  chance: 'Sayı şansı',
  margin: 'pay {{margin}}',
  otherRoutes: 'Diğer yollar',
  pathTitle: 'Yolun anlatımı',
  statuses: {
    kiss: 'Tuş',
    noPoint: 'Sayı yok',
    outOfRange: 'Aralık dışı',
  },
  kiss: {
    shownBeforeRail: 'İlk banttan önce tuş',
    shownAfterRail: '{{railNumber}}. banttan sonra tuş',
    naturalBeforeRail: 'Doğal vuruşta ilk banttan önce tuş var',
    naturalAfterRail: 'Doğal vuruşta {{railNumber}}. banttan sonra tuş var',
    alternative: '{{name}} tuşsuz, {{chance}}',
    noAlternative: 'Tuşsuz bir yol bulunamadı.',
    showKiss: 'Tuşu göster',
    showClean: 'Tuşsuzu göster',
    clean: 'Tuşsuz',
  },
  noPoint: {
    title: 'Bu sistemle burada sayı olmuyor',
    noRouteTitle: 'Sayı olan bir yol bulunamadı',
    constrained: 'Sabitlediğiniz falso, hız veya kalınlık aramayı kısıtlıyor.',
    otherSystem: 'Başka bir sistemde sayı olan bir yol var.',
    noRoute: 'Topların yerini kontrol edin ya da karot oynayın.',
    frozen:
      'Vuruş topu ilk topa yapışık, bu yüzden ona doğru vuramazsınız. Önce banda veya diğer topa oynayın ya da topları noktalarına dizdirin.',
    outOfRange: 'Geçerli aralık: {{range}}',
    showBest: 'En iyisini göster',
    clearConstraints: 'Serbest çöz',
  },
  swap: {
    title: 'Önce {{color}} topu deneyin',
    message: 'Sayı şansı {{chance}}.',
    action: 'Değiştir',
  },
  explanation: {
    leftHit: 'Önce {{color}} topun soluna {{thickness}} kalınlıkta vurun.',
    rightHit: 'Önce {{color}} topun sağına {{thickness}} kalınlıkta vurun.',
    route:
      'Vuruş topu {{angle}} sapar ve {{rails}} bantlarından {{color}} topa gider.',
    namedRoute:
      '{{name}}: vuruş topu {{angle}} sapar ve {{rails}} bantlarından {{color}} topa gider.',
    secondKiss: 'Vuruş topu varmadan {{first}} top {{second}} topa çarpar.',
    cueKiss: 'Sayıdan önce {{first}} top vuruş topuna ikinci kez çarpar.',
    miss: 'Gösterildiği gibi oynanınca sayı olmaz.',
    longRail: 'uzun',
    shortRail: 'kısa',
    track:
      'Çıkışınız {{start}}, toplar {{arrival}} varışının yolunda. Sisteme göre hedef {{aim}}.',
    ticky:
      'Bandın arkasındaki {{color}} top görüntüsüne giden yarım top çizgisi, {{aim}} noktasından {{angle}} açıyla geçer ve vuruş topunu aynı banda geri yollar.',
    umbrella:
      'Köşenin arkasındaki {{color}} top görüntüsüne giden yarım top çizgisi, {{aim}} noktasından {{angle}} açıyla geçer; ilk toptan önce iki bant alınır.',
    fineAim:
      'Bu hedef toplara götürür; iki topu en sık bulan ise çizimdeki {{fineAim}}.',
  },
  assumptions: {
    title: 'Varsayımlar ve kaynak',
    formula: 'Formül',
    deflection:
      'Kayan vuruş topu teğet çizgisi boyunca gider. Yuvarlanan top, çizgisinden yaklaşık 30° sapar.',
    calibration: 'Masa ve düzeltmeler',
    offsets: '{{table}}: kalibrasyon {{calibrated}}, elle girilen {{manual}}.',
    manualOffset:
      'Elle girdiğiniz düzeltme hedefi simülasyondan sonra kaydırır. Yol ve sayı şansı düzeltmesiz hâlidir.',
    simulation: 'Simülasyon',
    physics:
      '2,84 × 1,42 m masa, 61,5 mm toplar ve yatay isteka. Falso sapması ve kavis hesaba katılmaz; istekanızın sapmasını siz ekleyin. Bir falso ya da birim, top yarıçapının 0,15’idir. Bantlık hız, masa boyunca düz vuruşta ulaşılan kısa bant sayısıdır.',
    chance:
      'Sayı şansı, isabetli bir oyuncu için tahmindir: yön 0,2°, hız %6 ve vuruş noktası yaklaşık 1 mm oynadığında tuşsuz sayı olan vuruşların oranı.',
  },
  save: {
    title: 'Pozisyonu kaydet',
    noteHint: 'İsteğe bağlı. Pozisyonu Geçmiş’te bulursunuz.',
    saved: 'Pozisyon Geçmiş’e kaydedildi.',
  },
  log: {
    title: 'Sonucu gir',
    madeLogged: 'Sayı kaydedildi.',
    missLogged: 'Kaçan vuruş kaydedildi.',
  },
  compare: {
    title: 'Karşılaştır',
    aim: 'Hedef',
    arrival: 'Varış',
    margin: 'Pay',
    chance: 'Şans',
    use: '{{name}} ile oyna',
    legend:
      'Önce top için hedef, kalınlıktır. Varış, çizilen yolun vardığı yerdir. Pay, hedefin sayıyı bozmadan ne kadar şaşabileceğidir.',
  },
  whatIf: {
    open: 'Farklı vursam ne olur?',
    title: 'Farklı vuruş',
    reset: 'Değişiklikleri geri al',
    leave: 'Önerilen vuruşa dön',
  },
};
