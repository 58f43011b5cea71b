import type {common as source} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof source> = {
  tabs: {
    Home: 'Trang chủ',
    Solve: 'Giải hình',
    Practice: 'Luyện tập',
    Progress: 'Tiến bộ',
    History: 'Lịch sử',
  },
  back: 'Quay lại',
  close: 'Đóng',
  cancel: 'Hủy',
  save: 'Lưu',
  done: 'Xong',
  delete: 'Xóa',
  undo: 'Hoàn tác',
  retry: 'Thử lại',
  loading: 'Đang tải',
  openSettings: 'Mở cài đặt',
  increase: 'Tăng: {{label}}',
  decrease: 'Giảm: {{label}}',
  made: 'Trúng',
  missed: 'Trượt',
  missPrompt: 'Trượt? Chọn kiểu trượt',
  note: 'Ghi chú',
  system: 'Bộ số',
  systems: {
    ballFirst: 'Bi trước',
    corner5: 'Bộ 50',
    plus: 'Bộ Plus',
    reverse: 'Ép phê nghịch',
    crossTable: 'Zíc zắc',
    endRail: 'Bộ băng ngắn',
    ticky: 'Chui băng',
    umbrella: 'A băng 2 băng',
  },
  missTypes: {
    short: 'Ngắn',
    long: 'Dài',
    thin: 'Mỏng',
    thick: 'Dày',
    kiss: 'Đá bi',
  },
  discard: {
    title: 'Bỏ các thay đổi?',
    message: 'Nội dung bạn nhập chưa được lưu.',
    confirm: 'Bỏ thay đổi',
    cancel: 'Nhập tiếp',
  },
  validation: {
    checkFields: 'Hãy kiểm tra các ô được đánh dấu.',
    required: 'Hãy điền mục này.',
    wholeNumberRange: 'Nhập số nguyên từ {{min}} đến {{max}}.',
    numberRange: 'Nhập số từ {{min}} đến {{max}}.',
    tooLong: 'Tối đa {{max}} ký tự. Hiện có {{length}}.',
  },
  storage: {
    readFailedTitle: 'Không mở được dữ liệu của bạn',
    newerFormat:
      'Dữ liệu được lưu bằng phiên bản Railsight mới hơn. Hãy cập nhật ứng dụng để mở. Không có gì bị thay đổi hay bị xóa.',
    readFailed:
      'Không có gì bị thay đổi hay bị xóa. Hãy thử lại. Nếu vẫn lỗi, hãy khởi động lại điện thoại và cập nhật Railsight.',
    writeFailed:
      'Các thay đổi mới nhất chưa được lưu. Hãy giải phóng dung lượng; Railsight vẫn đang thử lại.',
  },
  crash: {
    title: 'Đã xảy ra lỗi',
    message: 'Dữ liệu của bạn vẫn an toàn. Hãy về Trang chủ để tiếp tục.',
    action: 'Về Trang chủ',
  },
};
