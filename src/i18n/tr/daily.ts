import type {daily as source} from '../en/daily';
import type {Translation} from '../types';

export const daily: Translation<typeof source> = {
  title: 'Günün Pozisyonu',
  question: 'Nasıl oynardınız?',
  instructions:
    'Beyaz topla oynuyorsunuz. Bir sistem seçip nişan alın. Günde tek yanıt hakkınız var; birden çok sistem sayı yapabilir.',
  changeSystem: 'Değiştir',
  direction: 'Vuruş yönü',
  corners: {
    topLeft: 'Sol üst',
    topRight: 'Sağ üst',
    bottomLeft: 'Sol alt',
    bottomRight: 'Sağ alt',
  },
  railHelp:
    'Nişan almak için masaya dokunun veya sürükleyin. Falso ve hız sabittir. Hedefte ±{{tolerance}} fark doğru sayılır.',
  ballHelp:
    'Önce sarıya vurun. Tarafı ve kalınlığı seçmek için yanına dokunun. Falso ve hız sabittir. Kesme açısında ±{{tolerance}}° fark doğru sayılır.',
  showHint: 'İpucu göster',
  hint: 'Burada bu sistem sayı yapar: {{system}}',
  submit: 'Yanıtı gönder',
  correct: 'Doğru',
  closeEnough: 'Yeterince yakın',
  incorrect: 'Bu kez olmadı',
  verdicts: {
    point: 'Vuruşunuz sayı oluyor.',
    close: 'Vuruşunuz sayı olmuyor ama doğru sayılır. Fark: {{difference}}',
    wrongAim: 'Sistem doğru, ama hedef tutmadı. Fark: {{difference}}',
    wrongRoute:
      'Sistem doğru, ama sayı başka yönden oluyor. İki vuruşu karşılaştırın.',
    wrongSystem: '{{system}} bu pozisyona uymuyor.',
  },
  yourShot: 'Vuruşunuz: {{system}}',
  solution: 'Çözüm: {{system}}',
  scoringSystems: 'Burada sayı yapan sistemler',
  countdown: {
    hours: 'Yenisine {{hours}} sa {{minutes}} dk',
    minutes: 'Yenisine {{minutes}} dk',
    date: 'Yenisi: {{date}}',
  },
  streak: {
    unit: 'günlük seri',
    dayCount_one: '{{count}} gün',
    dayCount_other: '{{count}} gün',
    freezes_one: '{{count}} koruma',
    freezes_other: '{{count}} koruma',
    rules:
      'En uzun seri: {{best}} gün. Bir koruma, kaçırdığınız bir günü telafi eder. Her 7 günde bir kazanırsınız; en çok iki tane birikir.',
    days: {
      played: 'yanıtlandı',
      frozen: 'koruma kullanıldı',
      open: 'henüz yanıtlanmadı',
      empty: 'yanıt yok',
    },
  },
  clock: {
    title: 'Telefonunuzun tarihini kontrol edin',
    message:
      'Tarih, son yanıtınızdan ({{date}}) daha önce. Seriniz güvende; yeni pozisyon o günden sonra açılır.',
    action: 'Telefonumun tarihi doğru',
    confirmTitle: 'Sonraki yanıtlar silinsin mi?',
    confirmMessage:
      '{{date}} sonrasındaki tüm yanıtlar silinir ve seriniz yeniden hesaplanır. Bu işlem geri alınamaz.',
  },
};
