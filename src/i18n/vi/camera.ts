import type {camera as source} from '../en/camera';
import type {Translation} from '../types';

export const camera: Translation<typeof source> = {
  title: 'Chụp hình bi',
  allow: 'Cho phép camera',
  placeByHand: 'Tự đặt bi',
  undetermined: {
    title: 'Lấy hình bi từ ảnh chụp',
    message:
      'Chụp một ảnh, chạm bốn góc và ba bi là có ngay hình bi để giải. Ảnh không được lưu giữ hay gửi đi.',
  },
  denied: {
    title: 'Quyền camera đang tắt',
    message:
      'Railsight cần camera để chụp bàn. Hãy bật quyền trong cài đặt điện thoại, hoặc tự đặt bi. Ảnh không được lưu giữ hay gửi đi.',
  },
  unavailable: {
    title: 'Không dùng được camera',
    message:
      'Thiết bị không có camera sau, hoặc ứng dụng khác đang dùng. Hãy đóng ứng dụng đó rồi thử lại, hoặc tự đặt bi.',
  },
  framing: {
    title: 'Lấy đủ bốn góc bàn',
    message: 'Đứng sau băng ngắn và giơ cao điện thoại.',
  },
  framingSaved: {
    title: 'Căn bàn khớp với khung',
    message: 'Đây là các góc của bàn này trong ảnh lần trước.',
  },
  captureFailed: {
    title: 'Chưa chụp được ảnh',
    message: 'Hãy thử lại, hoặc đóng màn hình này và tự đặt bi.',
  },
  capture: 'Chụp ảnh',
  retake: 'Chụp lại',
  photo: 'Ảnh chụp bàn',
  progress: 'Số điểm đã đánh dấu',
  corner: {
    title: 'Chạm góc {{number}}/4',
    message: 'Nơi hai mép băng gặp nhau, thứ tự tùy ý. Giữ và trượt để chỉnh.',
  },
  ball: {
    white: 'Chạm bi trắng',
    yellow: 'Chạm bi vàng',
    red: 'Chạm bi đỏ',
    message: 'Đánh dấu tâm bi. Kéo vòng tròn để chỉnh lại.',
    savedCorners:
      'Trước hết kéo các góc lần trước cho khớp, hoặc hoàn tác để chạm lại.',
  },
  problems: {
    repeatedCorner: 'Góc này đã đánh dấu rồi',
    collinearCorner: 'Điểm này không phải góc bàn',
    ballOffTable: 'Bi này nằm ngoài bàn',
    repeatedBall: 'Hai bi trùng một chỗ',
  },
  correctProblem: 'Chạm đúng vị trí cho dấu “!”. Các dấu khác vẫn giữ nguyên.',
  review: {
    title: 'Kiểm tra lưới',
    message:
      'Các đường phải hướng vào nút. Nếu lệch, hãy kéo góc hoặc xoay lưới.',
  },
  rotate: 'Xoay lưới',
  cueColors: {
    white: 'Bi chủ trắng',
    yellow: 'Bi chủ vàng',
  },
  apply: 'Dùng hình',
};
