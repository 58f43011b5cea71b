import type {shot as source} from '../en/shot';
import type {Translation} from '../types';

export const shot: Translation<typeof source> = {
  standardTable: 'Standart masa',
  play: 'Vuruşu oynat',
  stop: 'Oynatmayı durdur',
  aim: 'Hedef',
  throughDiamond: 'elmasın üstünden',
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
    left_one: '{{tips}} falso sol',
    left_other: '{{tips}} falso sol',
    right_one: '{{tips}} falso sağ',
    right_other: '{{tips}} falso sağ',
    above_one: '{{tips}} falso üst',
    above_other: '{{tips}} falso üst',
    below_one: '{{tips}} falso alt',
    below_other: '{{tips}} falso alt',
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
