import type {settings as source} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof source> = {
  title: '설정',
  general: '일반',
  language: '언어',
  deviceLanguage: '휴대폰 언어 따르기',
  notation: '포인트 표기',
  notations: {
    automatic: '언어에 맞게',
    diamonds: '1 단위',
    tens: '10 단위',
  },
  accessibility: '접근성',
  textSize: '글자 크기',
  highContrast: '고대비 그림',
  highContrastHint: '색 없이도 공을 구분할 수 있어요',
  spokenPath: '경로 음성 설명',
  spokenPathHint: '풀이마다 쿠션 순서를 화면과 스크린 리더로 설명해요',
  reminders: {
    title: '알림',
    enable: '연습 알림',
    hint: '원하는 요일과 시간에 알려 드려요',
    days: '요일',
    noDays: '알림을 받으려면 요일을 하나 이상 골라 주세요.',
    time: '시간',
    deniedTitle: '알림이 꺼져 있어요',
    deniedMessage:
      '알림을 받으려면 휴대폰 설정에서 Railsight 알림을 허용해 주세요.',
    failed: '알림을 설정하지 못했어요. 껐다가 다시 켜 주세요.',
    notificationTitle: '연습할 시간이에요',
    notificationBody: '오늘의 배치와 다음 연습 과제가 기다리고 있어요.',
  },
  about: {
    title: 'Railsight 정보',
    version: '버전 {{version}}',
    tagline: '3쿠션 조준 풀이와 연습 코치',
    translations: '번역',
    translationsMessage:
      '튀르키예어, 한국어, 베트남어 문구는 AI 모델이 작성했어요. 원어민 검수를 거치지 않아 당구장에서 쓰는 말과 다를 수 있어요.',
    sources: '출처',
    fonts: '글꼴 라이선스',
    libraries: '라이브러리 라이선스',
  },
};
