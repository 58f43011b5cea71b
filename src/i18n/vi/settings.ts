import type {settings as source} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof source> = {
  title: 'Cài đặt',
  general: 'Chung',
  language: 'Ngôn ngữ',
  deviceLanguage: 'Theo điện thoại',
  notation: 'Cách ghi số nút',
  notations: {
    automatic: 'Theo ngôn ngữ',
    diamonds: 'Theo nút',
    tens: 'Theo hàng chục',
  },
  accessibility: 'Trợ năng',
  textSize: 'Cỡ chữ',
  highContrast: 'Sơ đồ tương phản cao',
  highContrastHint: 'Phân biệt bi không cần màu',
  spokenPath: 'Đọc mô tả đường bi',
  spokenPathHint:
    'Mô tả từng băng của lời giải trên màn hình và qua trình đọc màn hình',
  reminders: {
    title: 'Nhắc nhở',
    enable: 'Nhắc luyện tập',
    hint: 'Vào ngày và giờ bạn chọn',
    days: 'Các ngày',
    noDays: 'Hãy chọn ít nhất một ngày để được nhắc.',
    time: 'Giờ',
    deniedTitle: 'Thông báo đang tắt',
    deniedMessage:
      'Hãy cho phép Railsight gửi thông báo trong cài đặt điện thoại để được nhắc.',
    failed: 'Không đặt được nhắc nhở. Hãy tắt rồi bật lại.',
    notificationTitle: 'Đến giờ ra bàn rồi',
    notificationBody: 'Hình bi hôm nay và bài tập tiếp theo đang chờ bạn.',
  },
  about: {
    title: 'Giới thiệu Railsight',
    version: 'Phiên bản {{version}}',
    tagline: 'Công cụ giải hình và huấn luyện bida 3 băng',
    translations: 'Bản dịch',
    translationsMessage:
      'Nội dung tiếng Thổ Nhĩ Kỳ, tiếng Hàn và tiếng Việt do mô hình AI viết. Chưa có người bản ngữ duyệt lại, nên một số thuật ngữ có thể khác với câu lạc bộ của bạn.',
    sources: 'Nguồn tham khảo',
    fonts: 'Giấy phép phông chữ',
    libraries: 'Giấy phép thư viện',
  },
};
