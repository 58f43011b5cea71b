import type {systems as source} from '../en/systems';
import type {Translation} from '../types';

export const systems: Translation<typeof source> = {
  formulas: {
    ballFirst: 'độ dày = 1 − sin(góc cắt)',
    corner5: 'điểm\u00a0ngắm = điểm\u00a0đầu − điểm\u00a0về',
    plus: 'điểm\u00a0ngắm = điểm\u00a0về − điểm\u00a0đầu',
    reverse: 'điểm\u00a0ngắm = (điểm\u00a0đầu + băng hai − {{constant}}) × 2/3',
    crossTable:
      'điểm\u00a0ngắm = điểm\u00a0đầu − (điểm\u00a0đầu − điểm\u00a0về) ÷ 3',
    endRail: 'điểm\u00a0ngắm = điểm\u00a0đầu × điểm\u00a0về{{divisor}}',
    ticky: 'điểm ngắm = nửa bi vào ảnh gương của bi 1 qua một băng',
    umbrella: 'điểm ngắm = nửa bi vào ảnh gương của bi 1 qua hai băng',
  },
  arithmetic: {
    corner5: 'đầu\u00a0{{start}} − về\u00a0{{arrival}}',
    plus: 'về\u00a0{{arrival}} − đầu\u00a0{{start}}',
    reverse:
      '(đầu\u00a0{{start}} + băng hai\u00a0{{arrival}} − {{constant}}) × 2/3',
    crossTable: 'đầu\u00a0{{start}} − ({{start}} − về\u00a0{{arrival}}) ÷ 3',
    endRail: 'đầu\u00a0{{start}} × về\u00a0{{arrival}}{{divisor}}',
  },
  withOffset: '{{equation}}, số bù của bàn {{offset}}',
  range: 'Phạm vi',
  ranges: {
    ballFirst: 'Độ dày {{thickness}}. Quy tắc 30° đúng từ 1/4 đến 3/4 bi.',
    railFirst:
      'Điểm đầu\u00a0{{start}}, điểm về\u00a0{{arrival}}, điểm ngắm {{aim}}.',
    ticky: 'Bi 1 cách băng {{gap}} thân bi, góc vào {{angle}}.',
    umbrella: 'Góc vào {{angle}}, băng 1 cách góc ít nhất {{distance}} nút.',
  },
  evidence: {
    published: 'Công thức được công bố trong các nguồn sau.',
    community:
      'Công thức lấy từ một dự án nghiệp dư. Railsight đã kiểm tra bằng mô phỏng.',
    derived: 'Công thức do Railsight suy ra. Nguồn dưới đây chỉ mô tả cú đánh.',
  },
  linkFailed: 'Không mở được liên kết.',
  source: 'Nguồn',
  families: {
    threeRailBank: 'A băng 3 băng',
    twoRailBank: 'A băng 2 băng',
    ticky: 'Chui băng',
    oneRailBank: 'A băng 1 băng',
    doubleRail: 'Dội ngược',
    bounding: 'Một băng hai lần',
    reverse: 'Ép phê nghịch',
    crossTable: 'Zíc zắc',
    doubleCushion: 'Dài-dài-ngắn',
    twiceAround: 'Hai vòng bàn',
    thinOutsideAngle: 'Chạm mỏng',
    insideAngle: 'Ngắn-dài-dài',
    longInsideAngle: 'Cúp ngắn-dài-ngắn',
    sideAngle: 'Vòng mặt trong',
    outsideAngle: 'Vòng mặt ngoài',
  },
};
