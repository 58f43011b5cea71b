import type {common as source} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof source> = {
  tabs: {
    Home: '홈',
    Solve: '풀이',
    Practice: '연습',
    Progress: '성장',
    History: '기록',
  },
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  save: '저장',
  done: '완료',
  delete: '삭제',
  undo: '되돌리기',
  retry: '다시 시도',
  loading: '불러오는 중',
  openSettings: '설정 열기',
  increase: '{{label}} 늘리기',
  decrease: '{{label}} 줄이기',
  made: '성공',
  missed: '실패',
  missPrompt: '실패했다면 이유를 누르세요',
  note: '메모',
  system: '시스템',
  systems: {
    ballFirst: '볼 퍼스트',
    corner5: '파이브앤하프',
    plus: '플러스',
    reverse: '리버스',
    crossTable: '횡단',
    endRail: '7 시스템',
    ticky: '넣어치기',
    umbrella: '2뱅크',
  },
  missTypes: {
    short: '짧게',
    long: '길게',
    thin: '얇게',
    thick: '두껍게',
    kiss: '키스',
  },
  discard: {
    title: '변경 내용을 버릴까요?',
    message: '입력한 내용이 아직 저장되지 않았어요.',
    confirm: '버리기',
    cancel: '계속 입력',
  },
  validation: {
    checkFields: '표시된 항목을 확인해 주세요.',
    required: '이 항목을 입력하세요.',
    wholeNumberRange: '{{min}}부터 {{max}}까지의 정수를 입력하세요.',
    numberRange: '{{min}}부터 {{max}}까지의 숫자를 입력하세요.',
    tooLong: '{{max}}자까지 입력할 수 있어요. 지금은 {{length}}자예요.',
  },
  storage: {
    readFailedTitle: '기록을 열 수 없어요',
    newerFormat:
      '더 새로운 버전의 Railsight에서 저장한 기록이에요. 앱을 업데이트하면 열 수 있어요. 변경되거나 삭제된 내용은 없어요.',
    readFailed:
      '변경되거나 삭제된 내용은 없어요. 다시 시도해 보세요. 계속 실패하면 휴대폰을 다시 시작하고 Railsight를 업데이트하세요.',
    writeFailed:
      '최근 변경 내용이 아직 저장되지 않았어요. 저장 공간을 확보해 주세요. 계속 다시 시도할게요.',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '기록은 안전해요. 홈으로 돌아가 계속하세요.',
    action: '홈으로',
  },
};
