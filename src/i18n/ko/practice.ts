import type {practice as source} from '../en/practice';
import type {Translation} from '../types';

export const practice: Translation<typeof source> = {
  sections: {
    plan: '계획',
    sets: '세트',
    library: '전체 {{total}}개',
  },
  levels: {
    easy: '초급',
    intermediate: '중급',
    advanced: '고급',
  },
  stars: {
    none: '아직 별이 없어요',
    bronze: '브론즈 별',
    silver: '실버 별',
    gold: '골드 별',
  },
  weeklyFocus: '이번 주 집중',
  lesson: '레슨 보기',
  best: '최고 {{made}}/10',
  notPlayed: '아직 안 했어요',
  inProgress: '{{played}}/10 진행 중',
  aims: {
    N: '위쪽 쿠션 {{aim}}',
    S: '아래쪽 쿠션 {{aim}}',
    W: '왼쪽 쿠션 {{aim}}',
    E: '오른쪽 쿠션 {{aim}}',
    left: '왼쪽 두께 {{thickness}}, 컷 {{angle}}',
    right: '오른쪽 두께 {{thickness}}, 컷 {{angle}}',
  },
  withFineAim: '{{equation}}. 정밀 조준 {{aim}}.',
  plan: {
    title: '이번 주 계획',
    progress: '{{total}}개 중 {{done}}개 완료',
    starter:
      '여기서 시작하세요. 연습과 경기를 기록할수록 약점에 맞춘 계획이 돼요.',
    personal: '약한 시스템과 목표를 바탕으로 애버리지에 맞춰 골랐어요.',
    rebuild: '새 계획 만들기',
  },
  reasons: {
    weakSystem: '성공률 {{accuracy}}, 더 올릴 수 있어요',
    missPattern: {
      short: '짧게 빠질 때가 많아요',
      long: '길게 빠질 때가 많아요',
      thin: '얇게 맞을 때가 많아요',
      thick: '두껍게 맞을 때가 많아요',
      kiss: '키스가 자주 나요',
    },
    accuracyGoal: '성공률 {{target}} 목표를 위해',
    averageGoal: '애버리지 {{target}} 목표를 위해',
    weeklyFocus: '이번 주 집중 시스템',
    basics: '누구에게나 필요한 기본기',
  },
  filters: {
    level: '난이도',
    allLevels: '모든 난이도',
    allSystems: '모든 시스템',
    emptyTitle: '이 난이도의 과제가 없어요',
    emptyMessage:
      '난이도는 득점 확률로 정해지는데, 이 시스템은 어느 배치에서나 어려워요.',
    showAllLevels: '모든 난이도 보기',
  },
  set: {
    starCount: '별 {{total}}개 중 {{earned}}개',
    order: '과제 {{order}}',
    more: '더 연습하기',
  },
  drill: {
    attempt: '시도 {{number}}/10',
    tally: '{{played}}번 중 {{made}}번 성공',
    moreFor: {
      bronze: '브론즈까지 {{missing}}번',
      silver: '실버까지 {{missing}}번',
      gold: '골드까지 {{missing}}번',
    },
    targets: {
      bronze: '목표: 10번 중 {{made}}번이면 브론즈',
      silver: '목표: 10번 중 {{made}}번이면 실버',
      gold: '목표: 10번 중 {{made}}번이면 골드',
      perfect: '목표: 10번 모두 성공',
    },
    trains: {
      short: '짧게 빠지는 실수 교정',
      long: '길게 빠지는 실수 교정',
      thin: '얇게 맞는 실수 교정',
      thick: '두껍게 맞는 실수 교정',
      kiss: '키스 피하기',
    },
    chance: '이 당구대에서 득점 확률: {{chance}}',
    noPointOnTable:
      '선택한 당구대에서는 이와 비슷한 스트로크로 득점할 수 없어요. 그림은 그 당구대에서의 진로예요. 공을 그 진로로 옮기거나 아래에서 다른 당구대를 고르세요.',
  },
  setup: {
    title: '공 놓기',
    diamonds_one: '{{amount}}포인트',
    diamonds_other: '{{amount}}포인트',
    balls_one: '공 {{amount}}개 간격',
    balls_other: '공 {{amount}}개 간격',
    from: {
      W: '왼쪽에서 {{distance}}',
      E: '오른쪽에서 {{distance}}',
      N: '위쪽에서 {{distance}}',
      S: '아래쪽에서 {{distance}}',
    },
    note: '방향은 그림 기준이에요. 포인트는 쿠션에서 공 중심까지, 공 개수는 쿠션과 공 사이의 간격이에요.',
  },
  result: {
    best: '최고 기록: {{made}}/10',
    newBest: '새 최고 기록: {{made}}/10',
    nextInSet: '이 세트의 다음 과제',
    planFinished: '계획 완료! 새 계획의 첫 과제',
    undo: '마지막 시도 되돌리기',
    repeat: '다시 하기',
    backToList: '목록으로',
  },
};
