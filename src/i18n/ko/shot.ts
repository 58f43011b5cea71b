import type {shot as source} from '../en/shot';
import type {Translation} from '../types';

export const shot: Translation<typeof source> = {
  standardTable: '표준 당구대',
  play: '샷 재생',
  stop: '재생 멈추기',
  aim: '조준',
  throughDiamond: '포인트 기준',
  thickness: '두께',
  hitSides: {
    left: '왼쪽 면',
    right: '오른쪽 면',
  },
  balls: {
    cue: '수구',
    first: '1목적구',
    second: '2목적구',
  },
  colors: {
    white: '흰',
    yellow: '노란',
    red: '빨간',
  },
  tip: {
    title: '당점',
    centre: '중앙',
    left_one: '왼쪽 {{tips}}팁',
    left_other: '왼쪽 {{tips}}팁',
    right_one: '오른쪽 {{tips}}팁',
    right_other: '오른쪽 {{tips}}팁',
    above_one: '상단 {{tips}}팁',
    above_other: '상단 {{tips}}팁',
    below_one: '하단 {{tips}}팁',
    below_other: '하단 {{tips}}팁',
    move: {
      left: '당점을 왼쪽으로',
      up: '당점을 위로',
      down: '당점을 아래로',
      right: '당점을 오른쪽으로',
    },
    hour: '{{hour}}시 방향',
    halfHour: '{{hour}}시 반 방향',
  },
  speed: {
    title: '속도',
    level: '{{level}} / 5',
    lag: '{{rails}}레일 속도',
  },
  path: {
    point: '왼쪽에서 {{left}}, 아래에서 {{bottom}}',
    ball: '{{ball}}, {{color}} 공: 왼쪽에서 {{left}}포인트, 아래에서 {{bottom}}포인트.',
    rails: {
      left: '{{number}}쿠션: 왼쪽 쿠션, 아래에서 {{distance}}포인트.',
      right: '{{number}}쿠션: 오른쪽 쿠션, 아래에서 {{distance}}포인트.',
      top: '{{number}}쿠션: 위쪽 쿠션, 왼쪽에서 {{distance}}포인트.',
      bottom: '{{number}}쿠션: 아래쪽 쿠션, 왼쪽에서 {{distance}}포인트.',
    },
    contact: '수구가 {{color}} 공을 맞혀요.',
    outcomes: {
      point: '득점이에요.',
      kiss: '키스가 나요.',
      miss: '득점이 안 돼요.',
    },
  },
};
