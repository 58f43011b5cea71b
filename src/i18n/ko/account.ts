import type {account as source} from '../en/account';
import type {Translation} from '../types';

export const account: Translation<typeof source> = {
  title: '계정',
  offer: {
    title: '로그인하고 기록 불러오기',
    description: '다른 기기에서 쓰던 기록이 있나요?',
    dismiss: '이 안내 숨기기',
  },
  signedOut: {
    title: '백업과 동기화',
    message:
      '기록은 이 기기에 있어요. 로그인하면 백업하고 다른 기기에서도 쓸 수 있어요.',
  },
  expired: {
    title: '동기화가 멈췄어요',
    message:
      '로그아웃되었어요. 기록은 이 기기에 그대로 있어요. 다시 로그인하면 동기화돼요.',
  },
  signIn: {
    title: '로그인',
    done: '로그인했어요.',
  },
  email: {
    title: '기록을 안전하게',
    message: '이메일로 인증 코드를 보내 드려요. 비밀번호는 필요 없어요.',
    label: '이메일 주소',
    placeholder: 'name@example.com',
    send: '코드 받기',
    benefits: {
      backup: '경기, 연습 과제, 연속 기록을 백업해요.',
      devices: '어느 휴대폰, 태블릿에서나 같은 기록을 봐요.',
      offline: '오프라인에서도 모든 기능을 쓸 수 있어요.',
    },
  },
  code: {
    title: '이메일을 확인하세요',
    message: '{{email}} 주소로 6자리 코드를 보냈어요.',
    label: '인증 코드',
    hint: '메일이 없나요? 스팸함을 확인해 보세요.',
    verify: '계속',
    resend: '새 코드 받기',
    resendIn: '{{seconds}}초 후 다시 받기',
    resent: '새 코드를 보냈어요.',
    changeEmail: '다른 주소 사용',
  },
  policy: {
    title: '기록을 합칠까요?',
    message: '이 기기에 다른 계정({{email}})의 기록이 있어요.',
    merge: {
      title: '합치기',
      description: '기록을 그대로 두고 {{email}} 계정에 추가해요.',
      action: '합치고 로그인',
    },
    replace: {
      title: '바꾸기',
      description: '이 기기에서 지우고 {{email}} 계정의 기록을 불러와요.',
      action: '바꾸고 로그인',
    },
    unsynced_one: '동기화되지 않은 변경 {{number}}건은 사라져요.',
    unsynced_other: '동기화되지 않은 변경 {{number}}건은 사라져요.',
  },
  status: {
    idle: {
      title: '모두 동기화됐어요',
      description: '기록이 백업되어 있어요.',
    },
    partial: {
      title: '일부만 동기화됐어요',
      description: '확인이 필요한 기록이 있어요.',
    },
    syncing: {
      title: '동기화 중…',
      description: '최신 기록을 가져오고 있어요.',
    },
    retrying: {
      title: '동기화 실패, 다시 시도할게요',
      description: '기록은 이 기기에 안전하게 있어요.',
    },
    offline: {
      title: '오프라인이에요',
      description: '연결되면 다시 동기화해요.',
    },
    pending_one: '변경 {{number}}건이 전송 대기 중이에요.',
    pending_other: '변경 {{number}}건이 전송 대기 중이에요.',
    syncNow: '지금 동기화',
  },
  failed: {
    row_one: '동기화하지 못한 기록 {{number}}건',
    row_other: '동기화하지 못한 기록 {{number}}건',
    title: '동기화하지 못한 기록',
    message:
      '서버가 받지 않은 기록이에요. 이 기기에는 그대로 있어요. 수정해서 저장하거나 모두 다시 시도해 보세요.',
    changedOn: '{{date}} 변경',
    field: '확인할 항목: {{field}}',
    more: '외 {{number}}건',
    types: {
      position: '배치',
      tableProfile: '당구대',
      attempt: '시도',
      drillResult: '연습 과제 결과',
      game: '경기',
      goal: '목표',
      dailyEntry: '오늘의 배치',
      streak: '연속 기록',
      other: '기록',
    },
    fields: {
      name: '이름',
      note: '메모',
      opponent: '상대',
      points: '득점',
      innings: '이닝',
      date: '날짜',
      target: '목표',
      deadline: '기한',
    },
  },
  export: {
    title: '기록 내보내기',
    description: '사본을 파일로 저장해요',
    done: '기록을 내보냈어요.',
  },
  restore: {
    title: '파일에서 복원',
    description: '없어진 기록을 되살려요',
    done_one: '기록 {{restored}}건을 복원했어요.',
    done_other: '기록 {{restored}}건을 복원했어요.',
    partial: '{{restored}}건을 복원하고, 손상된 {{rejected}}건은 건너뛰었어요.',
    unchanged: '이 파일의 기록은 이미 모두 있어요.',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '기록은 이 기기와 계정에 그대로 남아요. 새 변경 내용은 다시 로그인하면 동기화돼요.',
    unsynced_one:
      '변경 {{number}}건이 아직 동기화되지 않았어요. 다시 로그인할 때까지 이 기기에만 남아요.',
    unsynced_other:
      '변경 {{number}}건이 아직 동기화되지 않았어요. 다시 로그인할 때까지 이 기기에만 남아요.',
  },
  delete: {
    action: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '{{email}} 계정과 백업을 서버에서 지우고 모든 기기에서 로그아웃해요. 되돌릴 수 없어요. 이 기기의 기록은 그대로 남아요.',
    done: '계정을 삭제했어요.',
  },
  notices: {
    recordRejected: '동기화하지 못한 기록이 있어요. 설정에서 확인하세요.',
    sessionExpired:
      '로그아웃되었어요. 동기화하려면 설정에서 다시 로그인하세요.',
  },
  errors: {
    email: 'name@example.com 형식의 이메일 주소를 입력하세요.',
    codeIncomplete: '6자리를 모두 입력하세요.',
    codeIncorrect: '코드가 맞지 않아요. 가장 최근 메일을 확인하세요.',
    codeExpired: '코드가 만료됐어요. 새 코드를 받으세요.',
    codeExhausted: '너무 여러 번 틀렸어요. 새 코드를 받으세요.',
    rateLimited_one: '시도가 너무 많아요. {{count}}분 후에 다시 시도하세요.',
    rateLimited_other: '시도가 너무 많아요. {{count}}분 후에 다시 시도하세요.',
    network: '서버에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도하세요.',
    server: '서버에 문제가 있어요. 잠시 후 다시 시도하세요.',
    device:
      '기기에서 작업을 마치지 못했어요. 저장 공간을 확인하고 다시 시도하세요.',
    fileTooLarge: '파일이 너무 커요. {{size}}MB까지 가능해요.',
    fileInvalid: 'Railsight에서 내보낸 파일이 아니에요.',
  },
};
