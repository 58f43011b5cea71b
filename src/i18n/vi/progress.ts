import type {progress as source} from '../en/progress';
import type {Translation} from '../types';

export const progress: Translation<typeof source> = {
  emptyTitle: 'Xem mình tiến bộ ra sao',
  emptyMessage:
    'Hiệu suất, tỉ lệ trúng từng bộ số và các lỗi hay gặp sẽ hiện ở đây khi bạn chơi.',
  average: {
    title: 'Hiệu suất, 10 trận gần nhất',
    period: 'Khoảng thời gian',
    periods: {
      month: '1 tháng',
      quarter: '3 tháng',
      year: '1 năm',
      all: 'Tất cả',
    },
    goalLine: 'Mục tiêu {{target}}',
    description:
      'Từ {{first}} ngày {{firstDate}} đến {{last}} ngày {{lastDate}}.',
    singlePoint: 'Ghi thêm trận vào ngày khác để xem xu hướng.',
    noGamesInPeriod:
      'Không có trận nào trong khoảng này. Hãy chọn khoảng dài hơn hoặc ghi một trận.',
    games: 'Số trận',
    bestGame: 'Trận hay nhất',
  },
  accuracy: {
    title: 'Tỉ lệ trúng theo bộ số',
    hint: 'Tính cả bài tập và các lần đánh đã ghi. Tỉ lệ hiện khi có từ {{min}} lần đánh.',
    tooFew: 'Chưa đủ số lần đánh',
  },
  patterns: {
    title: 'Cần chú ý',
    types: {
      short: '{{system}}: bị ngắn',
      long: '{{system}}: bị dài',
      thin: '{{system}}: quá mỏng',
      thick: '{{system}}: quá dày',
      kiss: '{{system}}: bị đá bi',
    },
    share: '{{typeCount}} trong {{missCount}} lần trượt',
    suggestion: 'Gợi ý: {{drill}}',
    drill: 'Tập ngay',
    drillLabel: 'Tập ngay: {{drill}}',
    empty:
      'Chưa có lỗi lặp lại. Lỗi sẽ hiện ở đây khi chiếm từ {{share}} số lần trượt của một bộ số, với ít nhất {{min}} lần trượt.',
  },
  practice: {
    title: 'Luyện tập có hiệu quả không?',
    linked: 'Có bài tập liên kết',
    unlinked: 'Không có',
    hint: 'Liên kết bài tập khi ghi trận để so sánh hiệu suất khi có và không có luyện tập.',
  },
  goals: {
    title: 'Mục tiêu',
    add: 'Thêm mục tiêu',
    empty: 'Đặt mục tiêu và thời hạn. Kế hoạch luyện tập sẽ theo đó.',
    accuracyTitle: '{{system}} trúng {{target}}',
    statuses: {
      active: 'Đang thực hiện',
      met: 'Đã đạt',
      expired: 'Hết hạn',
    },
    details: {
      active: 'Hiện tại {{value}} · hạn {{date}}',
      met: 'Đạt {{value}} ngày {{date}}',
      expired: 'Dừng ở {{value}} ngày {{date}}',
    },
    showMore: 'Xem các mục tiêu trước',
  },
  goalForm: {
    editTitle: 'Sửa mục tiêu',
    metric: 'Bạn muốn cải thiện gì?',
    metrics: {
      average: 'Hiệu suất',
      systemAccuracy: 'Tỉ lệ trúng',
    },
    targets: {
      average: 'Hiệu suất mục tiêu',
      systemAccuracy: 'Tỉ lệ trúng mục tiêu (%)',
    },
    current: 'Hiện tại',
    target: 'Mục tiêu',
    suggestions: 'Mục tiêu gợi ý',
    alreadyReached: 'Bạn đã ở mức {{value}}. Hãy đặt cao hơn.',
    deadline: 'Thời hạn',
    deadlineHint: 'Chỉ cần đạt được đến hết ngày này là mục tiêu hoàn thành.',
    pastDeadline: 'Hãy chọn hôm nay hoặc một ngày sau đó.',
    saved: 'Đã lưu mục tiêu',
    delete: 'Xóa mục tiêu',
    deleteTitle: 'Xóa mục tiêu này?',
    deleteMessage: 'Các trận đấu và lần đánh vẫn được giữ.',
    deleted: 'Đã xóa mục tiêu',
  },
};
