import type {home as source} from '../en/home';
import type {Translation} from '../types';

export const home: Translation<typeof source> = {
  title: 'Railsight',
  startStreak:
    'Trả lời Hình bi hôm nay để bắt đầu chuỗi ngày. Đúng hay sai đều được tính.',
  findShot: 'Tìm đường bi',
  seeResult: 'Xem lời giải',
  resumeDrill: 'Tiếp tục bài đang tập',
  nextInPlan: 'Theo kế hoạch',
  learnSystem: 'Tìm hiểu cách tính',
  accuracy: 'Tỉ lệ trúng của bạn {{accuracy}}',
  welcome: {
    title: 'Bạn đang ở bên bàn?',
    message: 'Đặt ba bi lên bàn, Railsight sẽ chỉ bạn ngắm vào đâu và vì sao.',
    action: 'Giải một hình bi',
  },
};
