import type {camera as source} from '../en/camera';
import type {Translation} from '../types';

export const camera: Translation<typeof source> = {
  title: 'Kamerayla diz',
  allow: 'Kameraya izin ver',
  placeByHand: 'Topları elle diz',
  undetermined: {
    title: 'Masayı fotoğraftan aktarın',
    message:
      'Bir fotoğraf çekin, dört köşeye ve üç topa dokunun; pozisyon çözüme hazır. Fotoğraf saklanmaz ve gönderilmez.',
  },
  denied: {
    title: 'Kamera izni kapalı',
    message:
      'Masanın fotoğrafını çekmek için kamera gerekir. Telefon ayarlarından izin verin ya da topları elle dizin. Fotoğraf saklanmaz ve gönderilmez.',
  },
  unavailable: {
    title: 'Kamera kullanılamıyor',
    message:
      'Bu cihazda arka kamera yok ya da başka bir uygulama onu kullanıyor. O uygulamayı kapatıp tekrar deneyin veya topları elle dizin.',
  },
  framing: {
    title: 'Dört köşeyi de kadraja alın',
    message: 'Kısa bandın arkasında durun ve telefonu yüksekte tutun.',
  },
  framingSaved: {
    title: 'Çerçeveyi masaya oturtun',
    message: 'Son fotoğrafınızdaki köşeleri gösterir.',
  },
  captureFailed: {
    title: 'Fotoğraf çekilemedi',
    message: 'Tekrar deneyin ya da bu ekranı kapatıp topları elle dizin.',
  },
  capture: 'Fotoğraf çek',
  retake: 'Yeniden çek',
  photo: 'Masanın fotoğrafı',
  progress: 'İşaretlenen noktalar',
  corner: {
    title: 'Köşeye dokunun: {{number}}/4',
    message:
      'Bantların iç kenarlarının birleştiği yer. İnce ayar için basılı tutup kaydırın.',
  },
  ball: {
    white: 'Beyaz topa dokunun',
    yellow: 'Sarı topa dokunun',
    red: 'Kırmızı topa dokunun',
    message: 'Tam ortasını işaretleyin. Düzeltmek için halkayı sürükleyin.',
    savedCorners:
      'Önce eski köşeleri yerine sürükleyin ya da geri alıp yeniden seçin.',
  },
  problems: {
    repeatedCorner: 'Bu köşe zaten işaretli',
    collinearCorner: 'Bu nokta bir köşe değil',
    ballOffTable: 'Bu top masanın dışında',
    repeatedBall: 'İki top aynı yerde',
  },
  correctProblem:
    '“!” işareti için doğru yere dokunun. Diğer işaretler korunur.',
  review: {
    title: 'Izgarayı kontrol edin',
    message:
      'Çizgiler elmasları göstermeli. Değilse bir köşeyi sürükleyin ya da döndürün.',
  },
  rotate: 'Izgarayı döndür',
  cueColors: {
    white: 'Topum beyaz',
    yellow: 'Topum sarı',
  },
  apply: 'Aktar',
};
