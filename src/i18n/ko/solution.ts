import type {solution as source} from '../en/solution';
import type {Translation} from '../types';

export const solution: Translation<typeof source> = {
  solvingTitle: '계산 중',
  solving: '여덟 가지 시스템을 계산하고 있어요…',
  refining: '길을 하나 찾았어요. 더 확실한 길을 찾는 중…',
  openLesson: '이 시스템 배우기',
  aimCaption: '1쿠션 포인트를 보고 조준하세요',
  fineAim: '정밀 조준 {{aim}}',
  mirrorAim: '거울 공의 반두께',
  cutAngle: '컷 각도 {{angle}}',
  chance: '득점 확률',
  margin: '허용 {{margin}}',
  otherRoutes: '다른 길',
  pathTitle: '경로 설명',
  statuses: {
    kiss: '키스',
    noPoint: '득점 불가',
    outOfRange: '범위 밖',
  },
  kiss: {
    shownBeforeRail: '1쿠션 전에 키스',
    shownAfterRail: '{{railNumber}}쿠션 뒤에 키스',
    naturalBeforeRail: '자연스러운 길은 1쿠션 전에 키스가 나요',
    naturalAfterRail: '자연스러운 길은 {{railNumber}}쿠션 뒤에 키스가 나요',
    alternative: '{{name}}: 키스 없음, {{chance}}',
    noAlternative: '키스 없는 길을 찾지 못했어요.',
    showKiss: '키스 보기',
    showClean: '대안 보기',
    clean: '키스 없음',
  },
  noPoint: {
    title: '이 시스템으로는 득점이 안 돼요',
    noRouteTitle: '득점하는 길을 찾지 못했어요',
    constrained: '고정한 당점, 속도, 두께 안에서만 찾았어요.',
    otherSystem: '다른 시스템에는 득점하는 길이 있어요.',
    noRoute: '공 위치를 확인하거나 수비를 노려 보세요.',
    frozen:
      '수구가 1목적구에 붙어 있어서 그쪽으로는 칠 수 없어요. 쿠션이나 다른 공을 먼저 치거나 재배치를 요청하세요.',
    outOfRange: '적용 범위: {{range}}',
    showBest: '추천 보기',
    clearConstraints: '조건 없이 풀기',
  },
  swap: {
    title: '{{color}} 공을 먼저 노려 보세요',
    message: '득점 확률 {{chance}}',
    action: '바꾸기',
  },
  explanation: {
    leftHit: '{{color}} 공의 왼쪽을 {{thickness}} 두께로 맞히세요.',
    rightHit: '{{color}} 공의 오른쪽을 {{thickness}} 두께로 맞히세요.',
    route: '수구는 {{angle}} 꺾여 {{rails}} 쿠션을 거쳐 {{color}} 공으로 가요.',
    namedRoute:
      '{{name}}: 수구는 {{angle}} 꺾여 {{rails}} 쿠션을 거쳐 {{color}} 공으로 가요.',
    secondKiss: '수구가 닿기 전에 {{first}} 공이 {{second}} 공을 쳐요.',
    cueKiss: '득점 전에 {{first}} 공이 수구와 다시 부딪혀요.',
    miss: '그림대로 치면 득점이 안 돼요.',
    longRail: '장',
    shortRail: '단',
    track:
      '출발값은 {{start}}, 두 공은 도착값 {{arrival}} 라인에 있어요. 그래서 {{aim}} 지점을 조준해요.',
    ticky:
      '쿠션에 비친 {{color}} 공의 반두께 선이 {{aim}} 지점을 {{angle}}로 지나고, 수구는 같은 쿠션에 다시 맞아요.',
    umbrella:
      '코너에 비친 {{color}} 공의 반두께 선이 {{aim}} 지점을 {{angle}}로 지나서, 1목적구 전에 2쿠션이 채워져요.',
    fineAim:
      '그 값이면 공 근처까지 가요. 그림처럼 {{fineAim}} 지점을 조준하면 두 공이 가장 잘 맞아요.',
  },
  assumptions: {
    title: '가정과 출처',
    formula: '공식',
    deflection:
      '미끄러지는 수구는 접선 방향으로, 구르는 수구는 약 30° 꺾여 나가요.',
    calibration: '당구대와 보정',
    offsets: '{{table}}: 측정 보정 {{calibrated}}, 직접 입력 {{manual}}.',
    manualOffset:
      '직접 입력한 보정은 시뮬레이션 뒤에 조준만 옮겨요. 경로와 득점 확률은 보정 전 기준이에요.',
    simulation: '시뮬레이션',
    physics:
      '2.84 × 1.42 m 대대, 61.5 mm 공, 수평 큐 기준이에요. 스쿼트와 커브는 빠져 있으니 큐의 밀림은 직접 감안하세요. 1팁은 공 반지름의 0.15예요. 레일 속도는 세로로 곧게 쳤을 때 닿는 단쿠션 수예요.',
    chance:
      '득점 확률은 정확한 스트로크 기준의 추정치예요. 방향 0.2°, 속도 6%, 당점 약 1 mm의 오차에서 키스 없이 득점하는 비율이에요.',
  },
  save: {
    title: '배치 저장',
    noteHint: '선택 사항이에요. 저장한 배치는 기록 탭에 있어요.',
    saved: '배치를 기록에 저장했어요.',
  },
  log: {
    title: '결과 기록',
    madeLogged: '성공으로 기록했어요.',
    missLogged: '실패로 기록했어요.',
  },
  compare: {
    title: '비교',
    aim: '조준',
    arrival: '도착',
    margin: '허용',
    chance: '확률',
    use: '{{name}} 선택',
    legend:
      '볼 퍼스트의 조준은 두께예요. 도착은 그려진 경로가 닿는 곳, 허용은 조준이 벗어나도 득점하는 폭이에요.',
  },
  whatIf: {
    open: '다르게 치면 어떻게 될까요?',
    title: '바꿔 보기',
    reset: '바꾼 값 되돌리기',
    leave: '추천 샷으로 돌아가기',
  },
};
