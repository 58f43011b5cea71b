import type {progress as source} from '../en/progress';
import type {Translation} from '../types';

export const progress: Translation<typeof source> = {
  emptyTitle: '실력이 느는 걸 확인해요',
  emptyMessage:
    '칠수록 애버리지, 시스템별 성공률, 자주 하는 실수가 여기에 쌓여요.',
  average: {
    title: '애버리지, 최근 10경기',
    period: '기간',
    periods: {
      month: '1개월',
      quarter: '3개월',
      year: '1년',
      all: '전체',
    },
    goalLine: '목표 {{target}}',
    description: '{{firstDate}} {{first}}에서 {{lastDate}} {{last}}까지.',
    singlePoint: '다른 날 경기도 기록하면 추세가 보여요.',
    noGamesInPeriod:
      '이 기간에는 경기가 없어요. 기간을 늘리거나 경기를 기록해 보세요.',
    games: '경기 수',
    bestGame: '최고 경기',
  },
  accuracy: {
    title: '시스템별 성공률',
    hint: '연습 과제와 기록한 시도를 합쳐요. {{min}}번 이상 시도하면 성공률이 나와요.',
    tooFew: '아직 시도가 부족해요',
  },
  patterns: {
    title: '보완할 점',
    types: {
      short: '{{system}}: 짧아요',
      long: '{{system}}: 길어요',
      thin: '{{system}}: 얇아요',
      thick: '{{system}}: 두꺼워요',
      kiss: '{{system}}: 키스가 나요',
    },
    share: '실패 {{missCount}}번 중 {{typeCount}}번',
    suggestion: '추천: {{drill}}',
    drill: '연습하기',
    drillLabel: '연습하기: {{drill}}',
    empty:
      '아직 반복되는 실수가 없어요. 한 시스템에서 {{min}}번 이상 실패하고 같은 실수가 {{share}} 이상이면 여기에 나와요.',
  },
  practice: {
    title: '연습 효과가 있을까요?',
    linked: '과제를 연결한 경기',
    unlinked: '연결하지 않은 경기',
    hint: '경기를 기록할 때 연습 과제를 연결하면 애버리지를 비교할 수 있어요.',
  },
  goals: {
    title: '목표',
    add: '목표 추가',
    empty: '목표와 기한을 정하면 연습 계획에 반영돼요.',
    accuracyTitle: '{{system}} 성공률 {{target}}',
    statuses: {
      active: '진행 중',
      met: '달성',
      expired: '기한 지남',
    },
    details: {
      active: '현재 {{value}} · {{date}}까지',
      met: '{{date}}에 {{value}} 달성',
      expired: '{{date}} 마감, {{value}}',
    },
    showMore: '지난 목표 더 보기',
  },
  goalForm: {
    editTitle: '목표 수정',
    metric: '무엇을 올리고 싶나요?',
    metrics: {
      average: '애버리지',
      systemAccuracy: '성공률',
    },
    targets: {
      average: '목표 애버리지',
      systemAccuracy: '목표 성공률 (%)',
    },
    current: '현재',
    target: '목표',
    suggestions: '추천 목표',
    alreadyReached: '이미 {{value}} 수준이에요. 더 높게 잡아 보세요.',
    deadline: '기한',
    deadlineHint: '이날까지 한 번 도달하면 달성으로 남아요.',
    pastDeadline: '오늘이나 그 이후 날짜를 골라 주세요.',
    saved: '목표를 저장했어요',
    delete: '목표 삭제',
    deleteTitle: '이 목표를 삭제할까요?',
    deleteMessage: '경기와 시도 기록은 그대로 남아요.',
    deleted: '목표를 삭제했어요',
  },
};
