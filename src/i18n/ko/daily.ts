import type {daily as source} from '../en/daily';
import type {Translation} from '../types';

export const daily: Translation<typeof source> = {
  title: '오늘의 배치',
  question: '어떻게 치시겠어요?',
  instructions:
    '흰 공이 수구예요. 시스템을 고르고 조준하세요. 답은 하루에 한 번 낼 수 있고, 득점하는 시스템이 여러 개일 수도 있어요.',
  changeSystem: '바꾸기',
  direction: '치는 방향',
  corners: {
    topLeft: '왼쪽 위',
    topRight: '오른쪽 위',
    bottomLeft: '왼쪽 아래',
    bottomRight: '오른쪽 아래',
  },
  railHelp:
    '당구대를 누르거나 끌어서 조준하세요. 당점과 속도는 정해져 있어요. 조준값 오차가 ±{{tolerance}} 이내면 정답이에요.',
  ballHelp:
    '노란 공을 먼저 맞혀요. 공 옆을 눌러 면과 두께를 고르세요. 당점과 속도는 정해져 있어요. 컷 각도 오차가 ±{{tolerance}}° 이내면 정답이에요.',
  showHint: '힌트 보기',
  hint: '이 시스템으로 득점할 수 있어요: {{system}}',
  submit: '답 제출',
  correct: '정답',
  closeEnough: '거의 정확해요',
  incorrect: '아쉽네요',
  verdicts: {
    point: '이대로 치면 득점이에요.',
    close: '득점은 아니지만 정답으로 인정돼요. 차이: {{difference}}',
    wrongAim: '시스템은 맞았지만 조준이 빗나갔어요. 차이: {{difference}}',
    wrongRoute: '시스템은 맞았지만 방향이 달라요. 두 샷을 비교해 보세요.',
    wrongSystem: '{{system}}에 맞는 배치가 아니에요.',
  },
  yourShot: '내 샷: {{system}}',
  solution: '풀이: {{system}}',
  scoringSystems: '득점하는 시스템',
  countdown: {
    hours: '다음 문제까지 {{hours}}시간 {{minutes}}분',
    minutes: '다음 문제까지 {{minutes}}분',
    date: '다음 문제: {{date}}',
  },
  streak: {
    unit: '일 연속',
    dayCount_one: '{{count}}일',
    dayCount_other: '{{count}}일',
    freezes_one: '보호권 {{count}}개',
    freezes_other: '보호권 {{count}}개',
    rules:
      '최고 기록: {{best}}일. 보호권 하나가 빠진 하루를 지켜 줘요. 7일마다 하나씩, 두 개까지 모을 수 있어요.',
    days: {
      played: '답함',
      frozen: '보호권 사용',
      open: '아직 답하지 않음',
      empty: '답하지 않음',
    },
  },
  clock: {
    title: '휴대폰 날짜를 확인하세요',
    message:
      '마지막으로 답한 날({{date}})보다 이전이에요. 연속 기록은 안전하고, 다음 문제는 그날이 지나면 열려요.',
    action: '지금 날짜가 맞아요',
    confirmTitle: '이후 날짜의 답을 삭제할까요?',
    confirmMessage:
      '{{date}} 이후의 답을 모두 삭제하고 연속 기록을 다시 계산해요. 되돌릴 수 없어요.',
  },
};
