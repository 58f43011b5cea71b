import type {settings as source} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof source> = {
  title: 'Ayarlar',
  general: 'Genel',
  language: 'Dil',
  deviceLanguage: 'Telefonla aynı',
  notation: 'Elmas numaraları',
  notations: {
    automatic: 'Dile göre',
    diamonds: 'Elmas olarak',
    tens: 'Onluk olarak',
  },
  accessibility: 'Erişilebilirlik',
  textSize: 'Yazı boyutu',
  highContrast: 'Yüksek kontrastlı çizim',
  highContrastHint: 'Toplar renge bakmadan ayırt edilir',
  spokenPath: 'Sesli yol açıklamaları',
  spokenPathHint: 'Her çözümü ekranda ve ekran okuyucuda bant bant anlatır',
  reminders: {
    title: 'Hatırlatıcılar',
    enable: 'Antrenman hatırlatıcısı',
    hint: 'Seçtiğiniz gün ve saatte',
    days: 'Günler',
    noDays: 'Hatırlatma için en az bir gün seçin.',
    time: 'Saat',
    deniedTitle: 'Bildirimler kapalı',
    deniedMessage:
      'Hatırlatma almak için telefon ayarlarından Railsight bildirimlerine izin verin.',
    failed: 'Hatırlatıcı kurulamadı. Kapatıp yeniden açın.',
    notificationTitle: 'Masaya geçme zamanı',
    notificationBody: 'Günün Pozisyonu ve sıradaki alıştırmanız sizi bekliyor.',
  },
  about: {
    title: 'Railsight hakkında',
    version: 'Sürüm {{version}}',
    tagline: 'Üç bant bilardo için pozisyon çözücü ve antrenman koçu',
    translations: 'Çeviriler',
    translationsMessage:
      'Türkçe, Korece ve Vietnamca metinleri bir yapay zekâ modeli yazdı. Ana dili bu diller olan biri gözden geçirmediği için bazı terimler salonunuzdakinden farklı olabilir.',
    sources: 'Kaynaklar',
    fonts: 'Yazı tipi lisansları',
    libraries: 'Kütüphane lisansları',
  },
};
