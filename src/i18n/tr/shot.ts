import type {shot as source} from '../en/shot';
import type {Translation} from '../types';

export const shot: Translation<typeof source> = {
  standardTable: 'Standart masa',
  play: 'Vuruşu oynat',
  stop: 'Oynatmayı durdur',
  aim: 'Hedef',
  throughDiamond: 'elmasa doğru',
  thickness: 'Kalınlık',
  hitSides: {
    left: 'sol taraf',
    right: 'sağ taraf',
  },
  balls: {
    cue: 'Vuruş topu',
    first: 'İlk hedef top',
    second: 'İkinci hedef top',
  },
  colors: {
    white: 'beyaz',
    yellow: 'sarı',
    red: 'kırmızı',
  },
  tip: {
    title: 'Falso',
    centre: 'Merkez',
    left_one: '{{tips}} sol falso',
    left_other: '{{tips}} sol falso',
    right_one: '{{tips}} sağ falso',
    right_other: '{{tips}} sağ falso',
    above_one: '{{tips}} birim üst',
    above_other: '{{tips}} birim üst',
    below_one: '{{tips}} birim alt',
    below_other: '{{tips}} birim alt',
    move: {
      left: 'Falsoyu sola al',
      up: 'Falsoyu yukarı al',
      down: 'Falsoyu aşağı al',
      right: 'Falsoyu sağa al',
    },
    hour: 'saat {{hour}}',
    halfHour: 'saat {{hour}}.30',
  },
  speed: {
    title: 'Hız',
    level: '{{level}} / 5',
    lag: '{{rails}} bantlık hız',
  },
  path: {
    point: 'soldan {{left}}, alttan {{bottom}}',
    ball: '{{ball}}, {{color}}: soldan {{left}}, alttan {{bottom}} elmas.',
    rails: {
      left: '{{number}}. bant: sol bant, alttan {{distance}} elmas.',
      right: '{{number}}. bant: sağ bant, alttan {{distance}} elmas.',
      top: '{{number}}. bant: üst bant, soldan {{distance}} elmas.',
      bottom: '{{number}}. bant: alt bant, soldan {{distance}} elmas.',
    },
    contact: 'Vuruş topu {{color}} topa çarpar.',
    outcomes: {
      point: 'Sayı olur.',
      kiss: 'Vuruşta tuş var.',
      miss: 'Sayı olmaz.',
    },
  },
};
