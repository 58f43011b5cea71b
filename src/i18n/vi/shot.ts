import type {shot as source} from '../en/shot';
import type {Translation} from '../types';

export const shot: Translation<typeof source> = {
  standardTable: 'Bàn tiêu chuẩn',
  play: 'Xem mô phỏng',
  stop: 'Dừng mô phỏng',
  aim: 'Điểm ngắm',
  throughDiamond: 'ngắm vào nút',
  thickness: 'Độ dày',
  hitSides: {
    left: 'mặt trái',
    right: 'mặt phải',
  },
  balls: {
    cue: 'Bi chủ',
    first: 'Bi 1',
    second: 'Bi 2',
  },
  colors: {
    white: 'trắng',
    yellow: 'vàng',
    red: 'đỏ',
  },
  tip: {
    title: 'Điểm chạm',
    centre: 'Tâm bi',
    left_one: '{{tips}} tip trái',
    left_other: '{{tips}} tip trái',
    right_one: '{{tips}} tip phải',
    right_other: '{{tips}} tip phải',
    above_one: '{{tips}} tip trên',
    above_other: '{{tips}} tip trên',
    below_one: '{{tips}} tip dưới',
    below_other: '{{tips}} tip dưới',
    move: {
      left: 'Dời điểm chạm sang trái',
      up: 'Dời điểm chạm lên',
      down: 'Dời điểm chạm xuống',
      right: 'Dời điểm chạm sang phải',
    },
    hour: '{{hour}} giờ',
    halfHour: '{{hour}} giờ 30',
  },
  speed: {
    title: 'Lực',
    level: '{{level}} / 5',
    lag: 'lực {{rails}} băng',
  },
  path: {
    point: 'cách trái {{left}}, cách dưới {{bottom}}',
    ball: '{{ball}}, màu {{color}}: cách trái {{left}} nút, cách dưới {{bottom}} nút.',
    rails: {
      left: 'Băng {{number}}: băng trái, cách dưới {{distance}} nút.',
      right: 'Băng {{number}}: băng phải, cách dưới {{distance}} nút.',
      top: 'Băng {{number}}: băng trên, cách trái {{distance}} nút.',
      bottom: 'Băng {{number}}: băng dưới, cách trái {{distance}} nút.',
    },
    contact: 'Bi chủ chạm bi {{color}}.',
    outcomes: {
      point: 'Cú đánh ăn điểm.',
      kiss: 'Cú đánh bị đá bi.',
      miss: 'Cú đánh không ăn điểm.',
    },
  },
};
