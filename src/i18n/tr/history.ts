import type {history as source} from '../en/history';
import type {Translation} from '../types';

export const history: Translation<typeof source> = {
  emptyTitle: 'Maçlarınız burada başlar',
  emptyMessage:
    'Ortalamanızı görmek için bir maç kaydedin. Çöz’de kaydettiğiniz pozisyonlar da burada görünür.',
  search: 'Geçmişte ara',
  searchPlaceholder: 'Rakip, not, alıştırma',
  clearSearch: 'Aramayı temizle',
  filter: 'Göster',
  filters: {
    all: 'Tümü',
    game: 'Maçlar',
    position: 'Pozisyonlar',
  },
  noMatchTitle: 'Sonuç yok',
  noMatchMessage: 'Rakip adının, notun veya alıştırmanın bir kısmını deneyin.',
  noPositionsTitle: 'Kayıtlı pozisyon yok',
  noPositionsMessage: 'Bir pozisyonu çözüp kaydedin, sonra yeniden açın.',
  addPosition: 'Pozisyon kur',
  untitledGame: 'Maç',
  versus: 'Rakip: {{opponent}}',
  untitledPosition: 'Kayıtlı pozisyon',
  madeCount: '{{attemptCount}} denemede {{madeCount}} sayı',
  openPosition: 'Çöz’de aç: {{title}}',
  editPosition: 'Düzenle: {{title}}',
  position: {
    title: 'Pozisyonu düzenle',
    saved: 'Not kaydedildi',
    delete: 'Pozisyonu sil',
    deleteTitle: 'Bu pozisyon silinsin mi?',
    deleteMessage:
      'Bu pozisyonda kaydettiğiniz denemeler istatistiklerinizde kalır.',
    deleted: 'Pozisyon silindi',
  },
};
