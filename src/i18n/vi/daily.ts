import type {daily as source} from '../en/daily';
import type {Translation} from '../types';

export const daily: Translation<typeof source> = {
  title: 'Hình bi hôm nay',
  question: 'Bạn sẽ đánh thế nào?',
  instructions:
    'Bạn đánh bi trắng. Chọn một bộ số rồi ngắm. Mỗi ngày chỉ trả lời một lần, và có thể có nhiều bộ số ăn điểm.',
  changeSystem: 'Đổi',
  direction: 'Hướng đánh',
  corners: {
    topLeft: 'Trên trái',
    topRight: 'Trên phải',
    bottomLeft: 'Dưới trái',
    bottomRight: 'Dưới phải',
  },
  railHelp:
    'Chạm hoặc kéo trên bàn để ngắm. Ép phê và lực đã cố định. Điểm ngắm lệch trong ±{{tolerance}} vẫn tính là đúng.',
  ballHelp:
    'Chạm bi vàng trước. Chạm cạnh bi để chọn mặt và độ dày. Ép phê và lực đã cố định. Góc cắt lệch trong ±{{tolerance}}° vẫn tính là đúng.',
  showHint: 'Xem gợi ý',
  hint: 'Bộ số này ăn điểm được: {{system}}',
  submit: 'Gửi đáp án',
  correct: 'Chính xác',
  closeEnough: 'Gần đúng',
  incorrect: 'Chưa đúng',
  verdicts: {
    point: 'Cú đánh của bạn ăn điểm.',
    close:
      'Cú đánh chưa ăn điểm nhưng vẫn tính là đúng: bạn chỉ lệch {{difference}}.',
    wrongAim: 'Đúng bộ số, nhưng điểm ngắm lệch {{difference}}.',
    wrongRoute:
      'Đúng bộ số, nhưng phải đi hướng khác. Hãy so sánh hai cú đánh.',
    wrongSystem: '{{system}} không hợp với hình bi này.',
  },
  yourShot: 'Cú đánh của bạn: {{system}}',
  solution: 'Lời giải: {{system}}',
  scoringSystems: 'Các bộ số ăn điểm',
  countdown: {
    hours: 'Hình mới sau {{hours}} giờ {{minutes}} phút',
    minutes: 'Hình mới sau {{minutes}} phút',
    date: 'Hình mới vào {{date}}',
  },
  streak: {
    unit: 'ngày liền',
    dayCount_one: '{{count}} ngày',
    dayCount_other: '{{count}} ngày',
    freezes_one: '{{count}} lượt bù',
    freezes_other: '{{count}} lượt bù',
    rules:
      'Chuỗi dài nhất: {{best}} ngày. Mỗi lượt bù giữ chuỗi khi bạn bỏ lỡ một ngày. Cứ 7 ngày bạn được một lượt, tối đa hai lượt.',
    days: {
      played: 'đã trả lời',
      frozen: 'đã dùng lượt bù',
      open: 'chưa trả lời',
      empty: 'không trả lời',
    },
  },
  clock: {
    title: 'Hãy kiểm tra ngày trên điện thoại',
    message:
      'Ngày hiện tại sớm hơn lần trả lời gần nhất ({{date}}). Chuỗi ngày của bạn vẫn an toàn; hình mới sẽ mở sau ngày đó.',
    action: 'Ngày trên máy tôi là đúng',
    confirmTitle: 'Xóa các câu trả lời sau đó?',
    confirmMessage:
      'Mọi câu trả lời sau ngày {{date}} sẽ bị xóa và chuỗi ngày được tính lại. Không thể hoàn tác.',
  },
};
