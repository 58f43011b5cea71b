import type {camera as source} from '../en/camera';
import type {Translation} from '../types';

export const camera: Translation<typeof source> = {
  title: '카메라로 배치',
  allow: '카메라 허용',
  placeByHand: '직접 공 놓기',
  undetermined: {
    title: '사진으로 배치를 옮겨요',
    message:
      '사진을 한 장 찍고 네 코너와 공 세 개를 누르면 배치가 완성돼요. 사진은 보관하거나 전송하지 않아요.',
  },
  denied: {
    title: '카메라 권한이 꺼져 있어요',
    message:
      '당구대를 찍으려면 카메라가 필요해요. 휴대폰 설정에서 허용하거나 공을 직접 놓으세요. 사진은 보관하거나 전송하지 않아요.',
  },
  unavailable: {
    title: '카메라를 쓸 수 없어요',
    message:
      '후면 카메라가 없거나 다른 앱이 사용 중이에요. 그 앱을 닫고 다시 시도하거나 공을 직접 놓으세요.',
  },
  framing: {
    title: '네 코너가 모두 보이게 하세요',
    message: '단쿠션 뒤에 서서 휴대폰을 높이 드세요.',
  },
  framingSaved: {
    title: '윤곽선에 맞추세요',
    message: '지난번 사진에 표시한 이 당구대의 코너예요.',
  },
  captureFailed: {
    title: '사진을 찍지 못했어요',
    message: '다시 찍거나, 화면을 닫고 공을 직접 놓으세요.',
  },
  capture: '사진 찍기',
  retake: '다시 찍기',
  photo: '당구대 사진',
  progress: '표시한 점',
  corner: {
    title: '코너를 누르세요 ({{number}}/4)',
    message:
      '쿠션 날이 만나는 점이에요. 순서는 상관없고, 누른 채 밀면 더 정확해요.',
  },
  ball: {
    white: '흰 공을 누르세요',
    yellow: '노란 공을 누르세요',
    red: '빨간 공을 누르세요',
    message: '공의 중심을 표시하세요. 고리를 끌어서 고칠 수 있어요.',
    savedCorners:
      '먼저 지난번 코너를 끌어서 맞추거나, 되돌린 뒤 새로 누르세요.',
  },
  problems: {
    repeatedCorner: '이미 표시한 코너예요',
    collinearCorner: '이 점은 코너가 아니에요',
    ballOffTable: '공이 당구대 밖에 있어요',
    repeatedBall: '두 공이 겹쳐 있어요',
  },
  correctProblem: '“!” 표시의 올바른 위치를 누르세요. 다른 표시는 그대로예요.',
  review: {
    title: '격자를 확인하세요',
    message:
      '선이 포인트를 향해야 해요. 아니라면 코너를 끌거나 격자를 돌리세요.',
  },
  rotate: '격자 돌리기',
  cueColors: {
    white: '수구: 흰 공',
    yellow: '수구: 노란 공',
  },
  apply: '배치 사용',
};
