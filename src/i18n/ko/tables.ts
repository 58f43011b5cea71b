import type {tables as source} from '../en/tables';
import type {Translation} from '../types';

export const tables: Translation<typeof source> = {
  title: '내 당구대',
  intro:
    '당구대마다 공 구름이 조금씩 달라요. 풀이는 여기서 고른 당구대를 기준으로 해요.',
  add: '당구대 추가',
  editNamed: '{{name}} 수정',
  standardDescription: '대대 기준, 보정 없음',
  calibrated: '보정 완료',
  notCalibrated: '보정 전',
  copyName: '내 당구대',
  copyNote: '표준 당구대는 바뀌지 않아요. 변경 내용은 새 당구대로 저장돼요.',
  saved: '{{name}}에 저장했어요',
  form: {
    newTitle: '새 당구대',
    editTitle: '당구대 수정',
    name: '이름',
    namePlaceholder: '클럽 3번 당구대',
    level: '{{name}} ({{level}}/5)',
    clothSpeed: {
      label: '천의 속도',
      hint: '히터를 켠 새 천은 빠르고, 낡거나 습한 천은 느려요.',
      levels: {
        lowest: '매우 느림',
        low: '느림',
        standard: '보통',
        high: '빠름',
        highest: '매우 빠름',
      },
    },
    cushionResponse: {
      label: '쿠션 반발',
      hint: '쿠션에 맞은 뒤 속도가 얼마나 남는지예요. 잘 모르겠으면 둘 다 보통으로 두고 보정하세요.',
      levels: {
        lowest: '매우 약함',
        low: '약함',
        standard: '보통',
        high: '강함',
        highest: '매우 강함',
      },
    },
    delete: '당구대 삭제',
    deleteTitle: '이 당구대를 삭제할까요?',
    deleteMessage:
      '보정값도 함께 지워져요. 이 당구대로 저장한 배치는 표준 당구대를 써요.',
    deleted: '당구대를 삭제했어요',
  },
  offsets: {
    title: '조준 보정값',
    description: {
      diamonds: '포인트 단위이고, 각 시스템의 조준값에 더해져요.',
      tens: '한 포인트가 10인 단위이고, 각 시스템의 조준값에 더해져요.',
    },
    setByHand: '직접 입력함',
    labels: {
      diamonds: '보정값 (포인트)',
      tens: '보정값 (1포인트 = 10)',
      degrees: '보정값 (컷 각도, 도)',
    },
    example: '보정 전 {{before}}, 보정 후 {{after}}',
    ballFirstHint:
      '값이 클수록 얇게 맞혀요. 당구대에서 나온 값은 풀이에 이미 반영돼 있어요.',
    adjust: '조절',
    tablePart: '당구대 설정과 보정에서',
    manualPart: '직접 더한 값',
    reset: '직접 더한 값 지우기',
  },
  calibration: {
    title: '당구대 보정',
    invitation:
      '파이브앤하프 샷을 세 번 치고 도착 지점을 표시하세요. 모든 시스템을 이 당구대에 맞춰 드려요.',
    start: '보정 시작',
    restart: '다시 보정',
    clear: '보정 지우기',
    clearTitle: '보정을 지울까요?',
    clearMessage: '표시한 도착 지점 세 개가 지워져요. 직접 더한 값은 남아요.',
    shotTitle: '샷 {{number}}/{{total}}',
    line: '출발 {{start}}, 조준 {{aim}}',
    instruction:
      '수구를 이 선 위에 놓고 아래 스트로크로 몇 번 쳐 보세요. 3쿠션에 주로 맞는 지점을 누르세요.',
    diagram:
      '수구는 출발 {{start}}에서 맞은편 장쿠션의 {{aim}}, 단쿠션을 차례로 지나요. 예상 도착은 {{arrival}} 지점이에요.',
    arrival: '실제 도착값',
    arrivals: '표시한 도착값',
    differences: {
      none: '{{arrival}} (예상대로)',
      long: '{{arrival}} ({{difference}} 길게)',
      short: '{{arrival}} ({{difference}} 짧게)',
    },
    previous: '이전 샷',
    next: '다음 샷',
    finish: '결과 보기',
    inconsistent: {
      title: '샷들이 서로 맞지 않아요',
      message:
        '세 도착값을 모두 설명할 수 없어요. {{number}}번 샷이 유독 다른데, 회전이 달랐을 가능성이 커요. 표시한 값은 그대로 있어요.',
      action: '{{number}}번 샷 다시 치기',
    },
    verdicts: {
      none: '표준대로 구르는 당구대예요',
      long: '길게 나오는 당구대예요',
      short: '짧게 나오는 당구대예요',
    },
    resultNote: '풀이에 자동으로 적용돼요. 나중에 직접 고칠 수도 있어요.',
    save: '보정 저장',
  },
};
