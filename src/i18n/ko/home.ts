import type {home as source} from '../en/home';
import type {Translation} from '../types';

export const home: Translation<typeof source> = {
  title: 'Railsight',
  startStreak: '오늘의 배치에 답하면 연속 기록이 시작돼요. 틀려도 인정돼요.',
  findShot: '길 찾기',
  seeResult: '풀이 보기',
  resumeDrill: '하던 과제 이어 하기',
  nextInPlan: '계획의 다음 과제',
  learnSystem: '원리 배우기',
  accuracy: '내 성공률 {{accuracy}}',
  welcome: {
    title: '지금 당구대 앞인가요?',
    message: '공 세 개를 놓으면 어디를 왜 조준해야 하는지 알려 드려요.',
    action: '배치 풀기',
  },
};
