import type {tables as source} from '../en/tables';
import type {Translation} from '../types';

export const tables: Translation<typeof source> = {
  title: 'Bàn của bạn',
  intro: 'Mỗi bàn chạy một khác. Giải hình sẽ dùng bàn bạn chọn ở đây.',
  add: 'Thêm bàn',
  editNamed: 'Sửa {{name}}',
  standardDescription: 'Bàn thi đấu, không bù số',
  calibrated: 'Đã hiệu chỉnh',
  notCalibrated: 'Chưa hiệu chỉnh',
  copyName: 'Bàn của tôi',
  copyNote:
    'Bàn tiêu chuẩn không thay đổi. Các chỉnh sửa được lưu thành một bàn mới.',
  saved: 'Đã lưu vào {{name}}',
  form: {
    newTitle: 'Bàn mới',
    editTitle: 'Sửa bàn',
    name: 'Tên',
    namePlaceholder: 'CLB, bàn số 3',
    level: '{{name}} ({{level}}/5)',
    clothSpeed: {
      label: 'Tốc độ nỉ',
      hint: 'Nỉ mới, có sưởi thì nhanh. Nỉ cũ hoặc ẩm thì chậm.',
      levels: {
        lowest: 'Rất chậm',
        low: 'Chậm',
        standard: 'Chuẩn',
        high: 'Nhanh',
        highest: 'Rất nhanh',
      },
    },
    cushionResponse: {
      label: 'Độ nảy của băng',
      hint: 'Bi giữ được bao nhiêu tốc độ sau khi chạm băng. Nếu không chắc, cứ để cả hai ở mức chuẩn rồi hiệu chỉnh.',
      levels: {
        lowest: 'Rất lì',
        low: 'Lì',
        standard: 'Chuẩn',
        high: 'Nảy',
        highest: 'Rất nảy',
      },
    },
    delete: 'Xóa bàn',
    deleteTitle: 'Xóa bàn này?',
    deleteMessage:
      'Kết quả hiệu chỉnh và các số bù cũng bị xóa. Hình bi đã lưu trên bàn này sẽ dùng bàn tiêu chuẩn.',
    deleted: 'Đã xóa bàn',
  },
  offsets: {
    title: 'Số bù điểm ngắm',
    description: {
      diamonds: 'Tính bằng nút, cộng vào điểm ngắm của từng bộ số.',
      tens: 'Tính theo số (một nút là 10), cộng vào điểm ngắm của từng bộ số.',
    },
    setByHand: 'Tự chỉnh',
    labels: {
      diamonds: 'Số bù (nút)',
      tens: 'Số bù (1 nút = 10)',
      degrees: 'Số bù (độ góc cắt)',
    },
    example: 'Điểm ngắm {{before}} sẽ thành {{after}}.',
    ballFirstHint:
      'Số càng lớn thì chạm càng mỏng. Phần của riêng bàn đã được Giải hình tính sẵn.',
    adjust: 'Điều chỉnh',
    tablePart: 'Từ thông số và hiệu chỉnh bàn',
    manualPart: 'Phần bạn tự chỉnh',
    reset: 'Bỏ phần tự chỉnh',
  },
  calibration: {
    title: 'Hiệu chỉnh bàn',
    invitation:
      'Đánh ba cú bộ 50 và đánh dấu điểm về. Railsight sẽ chỉnh mọi bộ số theo bàn này.',
    start: 'Hiệu chỉnh',
    restart: 'Hiệu chỉnh lại',
    clear: 'Xóa hiệu chỉnh',
    clearTitle: 'Xóa hiệu chỉnh này?',
    clearMessage:
      'Ba điểm về đã đánh dấu sẽ bị xóa. Phần bạn tự chỉnh vẫn giữ nguyên.',
    shotTitle: 'Cú {{number}}/{{total}}',
    line: 'Từ {{start}} ngắm {{aim}}',
    instruction:
      'Đặt bi chủ trên đường này và đánh vài lần theo cách bên dưới. Nhấn vào chỗ bi thường chạm băng 3.',
    diagram:
      'Bi chủ đi từ {{start}} qua {{aim}} trên băng dài đối diện, đến băng ngắn, và dự kiến về {{arrival}}.',
    arrival: 'Điểm về thực tế',
    arrivals: 'Các điểm về của bạn',
    differences: {
      none: '{{arrival}} (đúng dự kiến)',
      long: '{{arrival}} (dài {{difference}})',
      short: '{{arrival}} (ngắn {{difference}})',
    },
    previous: 'Cú trước',
    next: 'Cú tiếp theo',
    finish: 'Xem kết quả',
    inconsistent: {
      title: 'Các cú đánh không khớp nhau',
      message:
        'Không bàn nào cho ra cả ba điểm về này. Cú {{number}} lệch hẳn, nhiều khả năng do ép phê khác. Các dấu của bạn vẫn được giữ.',
      action: 'Đánh lại cú {{number}}',
    },
    verdicts: {
      none: 'Bàn này chạy chuẩn',
      long: 'Bàn này chạy dài',
      short: 'Bàn này chạy ngắn',
    },
    resultNote: 'Giải hình sẽ tự áp dụng. Bạn có thể tự sửa từng giá trị sau.',
    save: 'Lưu hiệu chỉnh',
  },
};
