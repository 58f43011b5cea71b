import type {home as source} from '../en/home';
import type {Translation} from '../types';

export const home: Translation<typeof source> = {
  title: 'Railsight',
  startStreak:
    'Seriyi başlatmak için Günün Pozisyonu’nu yanıtlayın. Doğru da yanlış da sayılır.',
  findShot: 'Vuruşu bul',
  seeResult: 'Çözümü gör',
  resumeDrill: 'Kaldığınız yerden devam edin',
  nextInPlan: 'Planınızda sıradaki',
  learnSystem: 'Nasıl çalıştığını öğrenin',
  accuracy: 'İsabet oranınız {{accuracy}}',
  welcome: {
    title: 'Şu an masada mısınız?',
    message:
      'Üç topu yerleştirin; Railsight nereye nişan alacağınızı göstersin, nedenini anlatsın.',
    action: 'Pozisyon çöz',
  },
};
