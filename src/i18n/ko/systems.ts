import type {systems as source} from '../en/systems';
import type {Translation} from '../types';

export const systems: Translation<typeof source> = {
  formulas: {
    ballFirst: '두께 = 1 − sin(컷 각도)',
    corner5: '조준값 = 출발값 − 도착값',
    plus: '조준값 = 도착값 − 출발값',
    reverse: '조준값 = (출발값 + 2쿠션값 − {{constant}}) × 2/3',
    crossTable: '조준값 = 출발값 − (출발값 − 도착값) ÷ 3',
    endRail: '조준값 = 출발값 × 도착값{{divisor}}',
    ticky: '조준 = 쿠션 하나에 비친 1목적구의 반두께',
    umbrella: '조준 = 쿠션 둘에 비친 1목적구의 반두께',
  },
  arithmetic: {
    corner5: '출발\u00a0{{start}} − 도착\u00a0{{arrival}}',
    plus: '도착\u00a0{{arrival}} − 출발\u00a0{{start}}',
    reverse:
      '(출발\u00a0{{start}} + 둘째 쿠션\u00a0{{arrival}} − {{constant}}) × 2/3',
    crossTable: '출발\u00a0{{start}} − ({{start}} − 도착\u00a0{{arrival}}) ÷ 3',
    endRail: '출발\u00a0{{start}} × 도착\u00a0{{arrival}}{{divisor}}',
  },
  withOffset: '{{equation}}, 당구대 보정 {{offset}}',
  range: '적용 범위',
  ranges: {
    ballFirst: '두께 {{thickness}}. 30° 법칙은 1/4~3/4 두께에서 맞아요.',
    railFirst:
      '출발값\u00a0{{start}}, 도착값\u00a0{{arrival}}, 조준값 {{aim}}.',
    ticky: '1목적구와 쿠션 사이가 공 {{gap}}개, 입사각 {{angle}}.',
    umbrella: '입사각 {{angle}}, 1쿠션은 코너에서 {{distance}}포인트 이상.',
  },
  evidence: {
    published: '이 공식은 아래 자료에 실려 있어요.',
    community:
      '동호인 프로젝트 한 곳에서 가져온 공식이에요. Railsight 시뮬레이터로 확인했어요.',
    derived: 'Railsight가 유도한 공식이에요. 아래 자료는 샷만 설명해요.',
  },
  linkFailed: '링크를 열 수 없어요.',
  source: '출처',
  families: {
    threeRailBank: '3뱅크',
    twoRailBank: '2뱅크',
    ticky: '원뱅크 넣어치기',
    oneRailBank: '원뱅크 걸어치기',
    doubleRail: '되돌아오기',
    bounding: '바운딩',
    reverse: '리버스',
    crossTable: '횡단',
    doubleCushion: '더블쿠션',
    twiceAround: '대회전',
    thinOutsideAngle: '비껴치기',
    insideAngle: '앞돌리기',
    longInsideAngle: '세워치기',
    sideAngle: '옆돌리기',
    outsideAngle: '뒤돌리기',
  },
};
