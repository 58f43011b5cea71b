import type {common as source} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof source> = {
  tabs: {
    Home: 'Ana sayfa',
    Solve: 'Çöz',
    Practice: 'Antrenman',
    Progress: 'Gelişim',
    History: 'Geçmiş',
  },
  back: 'Geri',
  close: 'Kapat',
  cancel: 'Vazgeç',
  save: 'Kaydet',
  done: 'Tamam',
  delete: 'Sil',
  undo: 'Geri al',
  retry: 'Tekrar dene',
  loading: 'Yükleniyor',
  openSettings: 'Ayarları aç',
  increase: 'Artır: {{label}}',
  decrease: 'Azalt: {{label}}',
  made: 'Sayı',
  missed: 'Kaçtı',
  missPrompt: 'Kaçtı mı? Nedenini seçin',
  note: 'Not',
  system: 'Sistem',
  systems: {
    ballFirst: 'Önce top',
    corner5: '50 sistemi',
    plus: 'Artı sistemi',
    reverse: 'Ters falso',
    crossTable: 'Zikzak',
    endRail: 'Kısa bant',
    ticky: 'Tiki',
    umbrella: 'Şemsiye',
  },
  missTypes: {
    short: 'Kısa',
    long: 'Uzun',
    thin: 'İnce',
    thick: 'Kalın',
    kiss: 'Tuş',
  },
  discard: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Girdikleriniz kaydedilmedi.',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye dön',
  },
  validation: {
    checkFields: 'İşaretli alanları kontrol edin.',
    required: 'Bu alanı doldurun.',
    wholeNumberRange: '{{min}} ile {{max}} arasında bir tam sayı girin.',
    numberRange: '{{min}} ile {{max}} arasında bir sayı girin.',
    tooLong: 'En fazla {{max}} karakter kullanın. Şu an {{length}}.',
  },
  storage: {
    readFailedTitle: 'Kayıtlarınız açılamadı',
    newerFormat:
      'Kayıtlar Railsight’ın daha yeni bir sürümüyle kaydedilmiş. Açmak için uygulamayı güncelleyin. Hiçbir şey değişmedi veya silinmedi.',
    readFailed:
      'Hiçbir şey değişmedi veya silinmedi. Tekrar deneyin. Sorun sürerse telefonu yeniden başlatın ve Railsight’ı güncelleyin.',
    writeFailed:
      'Son değişiklikleriniz henüz kaydedilmedi. Telefonda yer açın; Railsight denemeyi sürdürüyor.',
  },
  crash: {
    title: 'Bir sorun oluştu',
    message: 'Kayıtlarınız güvende. Ana sayfaya dönüp devam edin.',
    action: 'Ana sayfaya dön',
  },
};
