import type {practice as source} from '../en/practice';
import type {Translation} from '../types';

export const practice: Translation<typeof source> = {
  sections: {
    plan: 'Plan',
    sets: 'Setler',
    library: '{{total}} alıştırma',
  },
  levels: {
    easy: 'Kolay',
    intermediate: 'Orta',
    advanced: 'İleri',
  },
  stars: {
    none: 'Henüz yıldız yok',
    bronze: 'Bronz yıldız',
    silver: 'Gümüş yıldız',
    gold: 'Altın yıldız',
  },
  weeklyFocus: 'Haftanın Odağı',
  lesson: 'Dersi oku',
  best: 'En iyi {{made}}/10',
  notPlayed: 'Henüz oynanmadı',
  inProgress: '{{played}}/10 oynandı',
  aims: {
    N: 'Üst bantta {{aim}}',
    S: 'Alt bantta {{aim}}',
    W: 'Sol bantta {{aim}}',
    E: 'Sağ bantta {{aim}}',
    left: 'Soldan {{thickness}}; {{angle}} kesme',
    right: 'Sağdan {{thickness}}; {{angle}} kesme',
  },
  withFineAim: '{{equation}}. Hassas hedef {{aim}}.',
  plan: {
    title: 'Bu haftanın planı',
    progress: '{{done}}/{{total}} tamamlandı',
    starter:
      'Buradan başlayın. Alıştırma yapıp maç kaydettikçe plan zayıf yönlerinize göre şekillenir.',
    personal:
      'En zayıf sistemlerinize ve hedeflerinize göre, ortalamanıza uygun seçildi.',
    rebuild: 'Yeni plan oluştur',
  },
  reasons: {
    weakSystem: 'Gelişime açık: isabetiniz {{accuracy}}',
    missPattern: {
      short: 'Sık sık kısa kalıyorsunuz',
      long: 'Sık sık uzun kaçırıyorsunuz',
      thin: 'Sık sık ince vuruyorsunuz',
      thick: 'Sık sık kalın vuruyorsunuz',
      kiss: 'Sık sık tuş oluyor',
    },
    accuracyGoal: '{{target}} isabet hedefiniz için',
    averageGoal: '{{target}} ortalama hedefiniz için',
    weeklyFocus: 'Bu haftanın odak sistemi',
    basics: 'Her oyuncunun bilmesi gereken bir vuruş',
  },
  filters: {
    level: 'Seviye',
    allLevels: 'Her seviye',
    allSystems: 'Her sistem',
    emptyTitle: 'Bu seviyede alıştırma yok',
    emptyMessage:
      'Seviyeler sayı şansına göre belirlenir; bu sistem her pozisyonda zordur.',
    showAllLevels: 'Tüm seviyeleri göster',
  },
  set: {
    starCount: '{{earned}}/{{total}} yıldız',
    order: '{{order}}. alıştırma',
    more: 'Diğer alıştırmalar',
  },
  drill: {
    attempt: 'Deneme {{number}}/10',
    tally: '{{played}} denemede {{made}} sayı',
    moreFor: {
      bronze: 'Bronz için {{missing}} sayı daha',
      silver: 'Gümüş için {{missing}} sayı daha',
      gold: 'Altın için {{missing}} sayı daha',
    },
    targets: {
      bronze: 'Hedef: bronz için 10’da {{made}}',
      silver: 'Hedef: gümüş için 10’da {{made}}',
      gold: 'Hedef: altın için 10’da {{made}}',
      perfect: 'Hedef: 10’da 10',
    },
    trains: {
      short: 'Kısa kalmayı düzeltir',
      long: 'Uzun kaçırmayı düzeltir',
      thin: 'İnce vurmayı düzeltir',
      thick: 'Kalın vurmayı düzeltir',
      kiss: 'Tuştan kaçmayı öğretir',
    },
    chance: 'Bu masada sayı şansı: {{chance}}',
    noPointOnTable:
      'Seçtiğiniz masada buna yakın hiçbir vuruş sayı olmuyor. Çizim, topun o masadaki yolunu gösteriyor. Topları bu yola kaydırın veya aşağıdan başka masa seçin.',
  },
  setup: {
    title: 'Topları yerleştirin',
    diamonds_one: '{{amount}} elmas',
    diamonds_other: '{{amount}} elmas',
    balls_one: '{{amount}} top boşluk',
    balls_other: '{{amount}} top boşluk',
    from: {
      W: 'Soldan {{distance}}',
      E: 'Sağdan {{distance}}',
      N: 'Üstten {{distance}}',
      S: 'Alttan {{distance}}',
    },
    note: 'Yönler çizimdeki gibidir. Elmas, banttan topun merkezine; top boşluğu ise bantla top arasına göre ölçülür.',
  },
  result: {
    best: 'Rekorunuz: {{made}}/10',
    newBest: 'Yeni rekor: {{made}}/10',
    nextInSet: 'Bu sette sıradaki',
    planFinished: 'Plan tamamlandı! Yeni planın ilk alıştırması',
    undo: 'Son denemeyi geri al',
    repeat: 'Tekrar oyna',
    backToList: 'Listeye dön',
  },
};
