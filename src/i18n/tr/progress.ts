import type {progress as source} from '../en/progress';
import type {Translation} from '../types';

export const progress: Translation<typeof source> = {
  emptyTitle: 'Oyununuzun gelişimini izleyin',
  emptyMessage:
    'Oynadıkça ortalamanız, her sistemdeki isabetiniz ve sık yaptığınız hatalar burada görünür.',
  average: {
    title: 'Ortalama, son 10 maç',
    period: 'Dönem',
    periods: {
      month: '1 ay',
      quarter: '3 ay',
      year: '1 yıl',
      all: 'Tümü',
    },
    goalLine: 'Hedef {{target}}',
    description:
      '{{firstDate}} tarihinde {{first}} iken {{lastDate}} tarihinde {{last}}.',
    singlePoint: 'Gidişatı görmek için başka bir gün de maç kaydedin.',
    noGamesInPeriod:
      'Bu dönemde maç yok. Daha uzun bir dönem seçin veya maç kaydedin.',
    games: 'Maç',
    bestGame: 'En iyi maç',
  },
  accuracy: {
    title: 'Sisteme göre isabet',
    hint: 'Alıştırmalar ve kaydedilen denemeler sayılır. İsabet, {{min}} denemeden sonra görünür.',
    tooFew: 'Henüz yeterli deneme yok',
  },
  patterns: {
    title: 'Dikkat edilecekler',
    types: {
      short: '{{system}}: kısa kalıyor',
      long: '{{system}}: uzun gidiyor',
      thin: '{{system}}: fazla ince',
      thick: '{{system}}: fazla kalın',
      kiss: '{{system}}: tuş oluyor',
    },
    share: '{{missCount}} hatada {{typeCount}} kez',
    suggestion: 'Öneri: {{drill}}',
    drill: 'Çalış',
    drillLabel: 'Çalış: {{drill}}',
    empty:
      'Şimdilik tekrarlayan hata yok. Bir sistemde en az {{min}} hata varsa ve bir türün payı en az {{share}} ise burada görünür.',
  },
  practice: {
    title: 'Antrenman işe yarıyor mu?',
    linked: 'Alıştırmalı',
    unlinked: 'Alıştırmasız',
    hint: 'Maç kaydederken alıştırma bağlayın; alıştırmalı ve alıştırmasız ortalamanızı karşılaştırın.',
  },
  goals: {
    title: 'Hedefler',
    add: 'Hedef ekle',
    empty:
      'Bir hedef ve tarih belirleyin. Antrenman planınız ona göre şekillenir.',
    accuracyTitle: '{{system}} isabeti {{target}}',
    statuses: {
      active: 'Sürüyor',
      met: 'Ulaşıldı',
      expired: 'Süresi doldu',
    },
    details: {
      active: 'Şu an {{value}} · son gün {{date}}',
      met: '{{date}} tarihinde {{value}}',
      expired: '{{date}} tarihinde {{value}} ile bitti',
    },
    showMore: 'Önceki hedefleri göster',
  },
  goalForm: {
    editTitle: 'Hedefi düzenle',
    metric: 'Neyi yükseltmek istiyorsunuz?',
    metrics: {
      average: 'Ortalama',
      systemAccuracy: 'İsabet',
    },
    targets: {
      average: 'Hedef ortalama',
      systemAccuracy: 'Hedef isabet (%)',
    },
    current: 'Şu an',
    target: 'Hedef',
    suggestions: 'Önerilen hedefler',
    alreadyReached: 'Zaten {{value}} düzeyindesiniz. Daha yükseği hedefleyin.',
    deadline: 'Son gün',
    deadlineHint: 'Hedefe son güne kadar bir kez ulaşmanız yeter.',
    pastDeadline: 'Bugünü veya daha sonraki bir günü seçin.',
    saved: 'Hedef kaydedildi',
    delete: 'Hedefi sil',
    deleteTitle: 'Bu hedef silinsin mi?',
    deleteMessage: 'Maçlarınız ve denemeleriniz kalır.',
    deleted: 'Hedef silindi',
  },
};
