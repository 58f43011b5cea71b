import type {history as source} from '../en/history';
import type {Translation} from '../types';

export const history: Translation<typeof source> = {
  emptyTitle: 'Các trận của bạn bắt đầu từ đây',
  emptyMessage:
    'Ghi một trận để biết hiệu suất của bạn. Hình bi bạn lưu trong Giải hình cũng hiện ở đây.',
  search: 'Tìm trong lịch sử',
  searchPlaceholder: 'Đối thủ, ghi chú, bài tập',
  clearSearch: 'Xóa tìm kiếm',
  filter: 'Hiển thị',
  filters: {
    all: 'Tất cả',
    game: 'Trận đấu',
    position: 'Hình bi',
  },
  noMatchTitle: 'Không tìm thấy',
  noMatchMessage: 'Hãy thử một phần tên đối thủ, ghi chú hoặc bài tập.',
  noPositionsTitle: 'Chưa lưu hình bi nào',
  noPositionsMessage: 'Giải một hình bi rồi lưu lại để xem sau.',
  addPosition: 'Xếp hình bi',
  untitledGame: 'Trận đấu',
  versus: 'Gặp {{opponent}}',
  untitledPosition: 'Hình bi đã lưu',
  madeCount: 'Trúng {{madeCount}}/{{attemptCount}}',
  openPosition: 'Mở trong Giải hình: {{title}}',
  editPosition: 'Sửa: {{title}}',
  position: {
    title: 'Sửa hình bi',
    saved: 'Đã lưu ghi chú',
    delete: 'Xóa hình bi',
    deleteTitle: 'Xóa hình bi này?',
    deleteMessage: 'Các lần đánh đã ghi cho hình này vẫn còn trong thống kê.',
    deleted: 'Đã xóa hình bi',
  },
};
