import type {practice as source} from '../en/practice';
import type {Translation} from '../types';

export const practice: Translation<typeof source> = {
  sections: {
    plan: 'Kế hoạch',
    sets: 'Nhóm bài',
    library: '{{total}} bài',
  },
  levels: {
    easy: 'Dễ',
    intermediate: 'Trung bình',
    advanced: 'Nâng cao',
  },
  stars: {
    none: 'Chưa có sao',
    bronze: 'Sao đồng',
    silver: 'Sao bạc',
    gold: 'Sao vàng',
  },
  weeklyFocus: 'Trọng tâm tuần',
  lesson: 'Đọc bài học',
  best: 'Tốt nhất {{made}}/10',
  notPlayed: 'Chưa tập',
  inProgress: 'Đã đánh {{played}}/10',
  aims: {
    N: '{{aim}} ở băng trên',
    S: '{{aim}} ở băng dưới',
    W: '{{aim}} ở băng trái',
    E: '{{aim}} ở băng phải',
    left: 'Mặt trái {{thickness}}, góc cắt {{angle}}',
    right: 'Mặt phải {{thickness}}, góc cắt {{angle}}',
  },
  withFineAim: '{{equation}}. Tinh chỉnh {{aim}}.',
  plan: {
    title: 'Kế hoạch tuần này',
    progress: 'Xong {{done}}/{{total}}',
    starter:
      'Hãy bắt đầu từ đây. Càng tập và ghi nhiều trận, kế hoạch càng sát điểm yếu của bạn.',
    personal:
      'Chọn theo các bộ số yếu nhất và mục tiêu của bạn, vừa với hiệu suất hiện tại.',
    rebuild: 'Lập kế hoạch mới',
  },
  reasons: {
    weakSystem: 'Cần cải thiện: tỉ lệ trúng {{accuracy}}',
    missPattern: {
      short: 'Bạn hay đánh bị ngắn',
      long: 'Bạn hay đánh bị dài',
      thin: 'Bạn hay chạm quá mỏng',
      thick: 'Bạn hay chạm quá dày',
      kiss: 'Bạn hay bị đá bi',
    },
    accuracyGoal: 'Cho mục tiêu tỉ lệ trúng {{target}}',
    averageGoal: 'Cho mục tiêu hiệu suất {{target}}',
    weeklyFocus: 'Trọng tâm tuần này',
    basics: 'Bài cơ bản ai cũng cần',
  },
  filters: {
    level: 'Cấp độ',
    allLevels: 'Mọi cấp độ',
    allSystems: 'Mọi bộ số',
    emptyTitle: 'Không có bài ở cấp độ này',
    emptyMessage:
      'Cấp độ tính theo khả năng trúng, mà bộ số này khó ở mọi hình bi.',
    showAllLevels: 'Xem mọi cấp độ',
  },
  set: {
    starCount: '{{earned}}/{{total}} sao',
    order: 'Bài {{order}}',
    more: 'Bài tập thêm',
  },
  drill: {
    attempt: 'Lần {{number}}/10',
    tally: 'Trúng {{made}} trên {{played}} lần',
    moreFor: {
      bronze: 'Thêm {{missing}} để có sao đồng',
      silver: 'Thêm {{missing}} để có sao bạc',
      gold: 'Thêm {{missing}} để có sao vàng',
    },
    targets: {
      bronze: 'Mục tiêu: {{made}}/10 để có sao đồng',
      silver: 'Mục tiêu: {{made}}/10 để có sao bạc',
      gold: 'Mục tiêu: {{made}}/10 để có sao vàng',
      perfect: 'Mục tiêu: trúng cả 10',
    },
    trains: {
      short: 'Sửa lỗi đánh ngắn',
      long: 'Sửa lỗi đánh dài',
      thin: 'Sửa lỗi chạm mỏng',
      thick: 'Sửa lỗi chạm dày',
      kiss: 'Tránh đá bi',
    },
    chance: 'Khả năng trúng trên bàn này: {{chance}}',
    noPointOnTable:
      'Trên bàn bạn chọn, không có cú đánh nào gần giống ăn điểm. Hình vẽ là đường bi trên bàn đó. Hãy dời bi vào đường này hoặc chọn bàn khác bên dưới.',
  },
  setup: {
    title: 'Đặt bi',
    diamonds_one: '{{amount}} nút',
    diamonds_other: '{{amount}} nút',
    balls_one: '{{amount}} thân bi',
    balls_other: '{{amount}} thân bi',
    from: {
      W: 'Cách băng trái {{distance}}',
      E: 'Cách băng phải {{distance}}',
      N: 'Cách băng trên {{distance}}',
      S: 'Cách băng dưới {{distance}}',
    },
    note: 'Các phía tính theo hình vẽ. Nút đo từ băng đến tâm bi; thân bi là khoảng hở giữa băng và bi.',
  },
  result: {
    best: 'Kỷ lục của bạn: {{made}}/10',
    newBest: 'Kỷ lục mới: {{made}}/10',
    nextInSet: 'Bài tiếp theo trong nhóm',
    planFinished: 'Đã xong kế hoạch! Bài đầu của kế hoạch mới',
    undo: 'Hoàn tác lần đánh cuối',
    repeat: 'Tập lại',
    backToList: 'Danh sách',
  },
};
