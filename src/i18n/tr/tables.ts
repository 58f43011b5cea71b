import type {tables as source} from '../en/tables';
import type {Translation} from '../types';

export const tables: Translation<typeof source> = {
  title: 'Masalarınız',
  intro:
    'Her masa biraz farklı oynar. Çöz ekranı burada seçtiğiniz masayı kullanır.',
  add: 'Masa ekle',
  editNamed: 'Düzenle: {{name}}',
  standardDescription: 'Maç masası, düzeltmesiz',
  calibrated: 'Kalibre edildi',
  notCalibrated: 'Kalibre edilmedi',
  copyName: 'Masam',
  copyNote:
    'Standart masa değişmez. Değişiklikleriniz yeni bir masa olarak kaydedilir.',
  saved: 'Kaydedildi: {{name}}',
  form: {
    newTitle: 'Yeni masa',
    editTitle: 'Masayı düzenle',
    name: 'Ad',
    namePlaceholder: 'Salon, masa 3',
    level: '{{name}} ({{level}}/5)',
    clothSpeed: {
      label: 'Çuha hızı',
      hint: 'Yeni ve ısıtılmış çuha hızlıdır. Eski ya da nemli çuha yavaştır.',
      levels: {
        lowest: 'Çok yavaş',
        low: 'Yavaş',
        standard: 'Standart',
        high: 'Hızlı',
        highest: 'Çok hızlı',
      },
    },
    cushionResponse: {
      label: 'Bant tepkisi',
      hint: 'Topun banttan sonra koruduğu hız. Emin değilseniz ikisini de standartta bırakıp kalibre edin.',
      levels: {
        lowest: 'Çok ölü',
        low: 'Ölü',
        standard: 'Standart',
        high: 'Canlı',
        highest: 'Çok canlı',
      },
    },
    delete: 'Masayı sil',
    deleteTitle: 'Bu masa silinsin mi?',
    deleteMessage:
      'Kalibrasyonu ve düzeltmeleri de silinir. Bu masada kaydedilen pozisyonlar standart masayı kullanır.',
    deleted: 'Masa silindi',
  },
  offsets: {
    title: 'Hedef düzeltmeleri',
    description: {
      diamonds: 'Elmas cinsinden; her sistemin hedefine eklenir.',
      tens: 'Sistem sayısı cinsinden (bir elmas 10); her sistemin hedefine eklenir.',
    },
    setByHand: 'Elle ayarlandı',
    labels: {
      diamonds: 'Düzeltme (elmas)',
      tens: 'Düzeltme (bir elmas = 10)',
      degrees: 'Düzeltme (kesme açısı, derece)',
    },
    example: '{{before}} olan hedef {{after}} olur.',
    ballFirstHint:
      'Büyük sayı daha ince vuruş demektir. Masanın kendi payını Çöz zaten hesaba katar.',
    adjust: 'Ayarla',
    tablePart: 'Masa ayarları ve kalibrasyondan',
    manualPart: 'Sizin düzeltmeniz',
    reset: 'Düzeltmemi kaldır',
  },
  calibration: {
    title: 'Kalibrasyon',
    invitation:
      '50 sistemiyle üç vuruş yapın ve varışları işaretleyin. Railsight her sistemi bu masaya göre ayarlar.',
    start: 'Kalibre et',
    restart: 'Yeniden kalibre et',
    clear: 'Kalibrasyonu sil',
    clearTitle: 'Bu kalibrasyon silinsin mi?',
    clearMessage:
      'İşaretlediğiniz üç varış silinir. Sizin eklediğiniz düzeltmeler kalır.',
    shotTitle: 'Vuruş {{number}}/{{total}}',
    line: 'Çıkış {{start}}, hedef {{aim}}',
    instruction:
      'Topu bu çizgiye koyun ve aşağıdaki vuruşu birkaç kez yapın. Üçüncü banda genelde değdiği yere dokunun.',
    diagram:
      'Vuruş topu {{start}} çıkışından karşı uzun bantta {{aim}} hedefine, oradan kısa banda gider; beklenen varış {{arrival}}.',
    arrival: 'Sizin varışınız',
    arrivals: 'Varışlarınız',
    differences: {
      none: '{{arrival}} (beklendiği gibi)',
      long: '{{arrival}} ({{difference}} uzun)',
      short: '{{arrival}} ({{difference}} kısa)',
    },
    previous: 'Önceki vuruş',
    next: 'Sonraki vuruş',
    finish: 'Sonucu gör',
    inconsistent: {
      title: 'Vuruşlar birbirini tutmuyor',
      message:
        'Bu üç varış aynı masadan çıkmaz. {{number}}. vuruş diğerlerine uymuyor; büyük olasılıkla falsosu farklıydı. İşaretleriniz korunur.',
      action: '{{number}}. vuruşu tekrarla',
    },
    verdicts: {
      none: 'Bu masa standart oynuyor',
      long: 'Bu masa uzun oynuyor',
      short: 'Bu masa kısa oynuyor',
    },
    resultNote:
      'Çöz bunları sizin için uygular. Sonradan her birini elle değiştirebilirsiniz.',
    save: 'Kalibrasyonu kaydet',
  },
};
