import type {history as source} from '../en/history';
import type {Translation} from '../types';

export const history: Translation<typeof source> = {
  emptyTitle: '경기 기록은 여기서 시작해요',
  emptyMessage:
    '경기를 기록하면 애버리지가 나와요. 풀이에서 저장한 배치도 여기에 모여요.',
  search: '기록 검색',
  searchPlaceholder: '상대, 메모, 연습 과제',
  clearSearch: '검색어 지우기',
  filter: '보기',
  filters: {
    all: '전체',
    game: '경기',
    position: '배치',
  },
  noMatchTitle: '찾는 기록이 없어요',
  noMatchMessage: '상대 이름, 메모, 연습 과제의 일부로 찾아보세요.',
  noPositionsTitle: '저장한 배치가 없어요',
  noPositionsMessage: '배치를 풀고 저장하면 나중에 다시 볼 수 있어요.',
  addPosition: '배치 놓기',
  untitledGame: '경기',
  versus: 'vs {{opponent}}',
  untitledPosition: '저장한 배치',
  madeCount: '{{attemptCount}}번 중 {{madeCount}}번 성공',
  openPosition: '풀이에서 열기: {{title}}',
  editPosition: '수정: {{title}}',
  position: {
    title: '배치 수정',
    saved: '메모를 저장했어요',
    delete: '배치 삭제',
    deleteTitle: '이 배치를 삭제할까요?',
    deleteMessage: '이 배치에서 기록한 시도는 통계에 그대로 남아요.',
    deleted: '배치를 삭제했어요',
  },
};
