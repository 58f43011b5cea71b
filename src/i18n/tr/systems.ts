import type {systems as source} from '../en/systems';
import type {Translation} from '../types';

export const systems: Translation<typeof source> = {
  formulas: {
    ballFirst: 'kalınlık = 1 − sin(kesme açısı)',
    corner5: 'hedef = çıkış − varış',
    plus: 'hedef = varış − çıkış',
    reverse: 'hedef = (çıkış + ikinci bant − {{constant}}) × 2/3',
    crossTable: 'hedef = çıkış − (çıkış − varış) ÷ 3',
    endRail: 'hedef = çıkış × varış{{divisor}}',
    ticky: 'hedef = ilk topun bir bant arkasındaki ayna görüntüsüne yarım top',
    umbrella:
      'hedef = ilk topun iki bant arkasındaki ayna görüntüsüne yarım top',
  },
  arithmetic: {
    corner5: 'çıkış\u00a0{{start}} − varış\u00a0{{arrival}}',
    plus: 'varış\u00a0{{arrival}} − çıkış\u00a0{{start}}',
    reverse:
      '(çıkış\u00a0{{start}} + ikinci bant\u00a0{{arrival}} − {{constant}}) × 2/3',
    crossTable:
      'çıkış\u00a0{{start}} − ({{start}} − varış\u00a0{{arrival}}) ÷ 3',
    endRail: 'çıkış\u00a0{{start}} × varış\u00a0{{arrival}}{{divisor}}',
  },
  withOffset: '{{equation}}, masa düzeltmesi {{offset}}',
  range: 'Geçerli aralık',
  ranges: {
    ballFirst:
      'Kalınlık {{thickness}}. 30° kuralı 1/4 ile 3/4 top arasında geçerlidir.',
    railFirst: 'Çıkış\u00a0{{start}}, varış\u00a0{{arrival}}, hedef {{aim}}.',
    ticky: 'İlk top banttan {{gap}} top açıkta, geliş açısı {{angle}}.',
    umbrella:
      'Geliş açısı {{angle}}, ilk bant köşeden en az {{distance}} elmas uzakta.',
  },
  evidence: {
    published: 'Formül şu kaynaklarda yayımlanmıştır.',
    community:
      'Formül tek bir amatör projeden alınmıştır. Railsight onu kendi simülatöründe denetledi.',
    derived: 'Bu formülü Railsight türetti. Kaynak yalnızca vuruşu anlatır.',
  },
  linkFailed: 'Bağlantı açılamadı.',
  source: 'Kaynak',
  families: {
    threeRailBank: 'Üç bant brikol',
    twoRailBank: 'İki bant brikol',
    ticky: 'Tiki',
    oneRailBank: 'Tek bant brikol',
    doubleRail: 'Geri dönüş',
    bounding: 'Aynı banda iki kez',
    reverse: 'Ters falso',
    crossTable: 'Zikzak',
    doubleCushion: 'Uzun-uzun-kısa',
    twiceAround: 'Beş bant',
    thinOutsideAngle: 'İnce vuruş',
    insideAngle: 'Kısa-uzun-uzun',
    longInsideAngle: 'Kısa-uzun-kısa',
    sideAngle: 'İçten dönüş',
    outsideAngle: 'Dıştan dönüş',
  },
};
