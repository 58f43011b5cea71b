import type {account as source} from '../en/account';
import type {Translation} from '../types';

export const account: Translation<typeof source> = {
  title: 'Tài khoản',
  offer: {
    title: 'Đăng nhập để khôi phục',
    description: 'Bạn từng dùng Railsight trên máy khác?',
    dismiss: 'Ẩn gợi ý này',
  },
  signedOut: {
    title: 'Sao lưu và đồng bộ',
    message:
      'Dữ liệu của bạn đang ở trên máy này. Đăng nhập để sao lưu và dùng trên các thiết bị khác.',
  },
  expired: {
    title: 'Đồng bộ đang tạm dừng',
    message:
      'Bạn đã bị đăng xuất. Dữ liệu vẫn còn trên máy này. Hãy đăng nhập lại để đồng bộ.',
  },
  signIn: {
    title: 'Đăng nhập',
    done: 'Bạn đã đăng nhập.',
  },
  email: {
    title: 'Giữ lại thành tích',
    message: 'Chúng tôi gửi mã qua email. Không cần mật khẩu.',
    label: 'Địa chỉ email',
    placeholder: 'ten@example.com',
    send: 'Gửi mã',
    benefits: {
      backup: 'Trận đấu, bài tập và chuỗi ngày được sao lưu.',
      devices: 'Cùng một dữ liệu trên mọi điện thoại và máy tính bảng.',
      offline: 'Mọi tính năng vẫn dùng được khi không có mạng.',
    },
  },
  code: {
    title: 'Hãy kiểm tra email',
    message: 'Chúng tôi đã gửi mã 6 số đến {{email}}.',
    label: 'Mã đăng nhập',
    hint: 'Chưa thấy email? Hãy xem trong thư rác.',
    verify: 'Tiếp tục',
    resend: 'Gửi mã mới',
    resendIn: 'Gửi lại sau {{seconds}} giây',
    resent: 'Đã gửi mã mới.',
    changeEmail: 'Dùng địa chỉ khác',
  },
  policy: {
    title: 'Gộp hay thay thế?',
    message: 'Máy này đang có dữ liệu của tài khoản khác: {{email}}.',
    merge: {
      title: 'Gộp',
      description: 'Giữ lại và thêm vào {{email}}.',
      action: 'Gộp và đăng nhập',
    },
    replace: {
      title: 'Thay thế',
      description: 'Xóa khỏi máy này và tải dữ liệu của {{email}}.',
      action: 'Thay thế và đăng nhập',
    },
    unsynced_one: '{{number}} thay đổi chưa đồng bộ sẽ bị mất.',
    unsynced_other: '{{number}} thay đổi chưa đồng bộ sẽ bị mất.',
  },
  status: {
    idle: {
      title: 'Đã đồng bộ tất cả',
      description: 'Dữ liệu đã được sao lưu.',
    },
    partial: {
      title: 'Đã đồng bộ một phần',
      description: 'Một số mục cần xem lại.',
    },
    syncing: {
      title: 'Đang đồng bộ…',
      description: 'Đang tải dữ liệu mới nhất.',
    },
    retrying: {
      title: 'Lỗi đồng bộ, sẽ thử lại',
      description: 'Dữ liệu vẫn an toàn trên máy này.',
    },
    offline: {
      title: 'Bạn đang ngoại tuyến',
      description: 'Sẽ đồng bộ khi có mạng trở lại.',
    },
    pending_one: '{{number}} thay đổi đang chờ gửi.',
    pending_other: '{{number}} thay đổi đang chờ gửi.',
    syncNow: 'Đồng bộ ngay',
  },
  failed: {
    row_one: '{{number}} mục chưa đồng bộ',
    row_other: '{{number}} mục chưa đồng bộ',
    title: 'Các mục chưa đồng bộ',
    message:
      'Máy chủ không nhận các mục này. Chúng vẫn còn trên máy. Hãy sửa rồi lưu để gửi lại, hoặc thử lại tất cả.',
    changedOn: 'Sửa ngày {{date}}',
    field: 'Hãy kiểm tra: {{field}}',
    more: 'Và {{number}} mục khác',
    types: {
      position: 'Hình bi',
      tableProfile: 'Bàn',
      attempt: 'Lần đánh',
      drillResult: 'Kết quả bài tập',
      game: 'Trận đấu',
      goal: 'Mục tiêu',
      dailyEntry: 'Hình bi hôm nay',
      streak: 'Chuỗi ngày',
      other: 'Mục dữ liệu',
    },
    fields: {
      name: 'tên',
      note: 'ghi chú',
      opponent: 'đối thủ',
      points: 'điểm',
      innings: 'lượt cơ',
      date: 'ngày',
      target: 'mục tiêu',
      deadline: 'thời hạn',
    },
  },
  export: {
    title: 'Xuất dữ liệu',
    description: 'Lưu một bản sao thành tệp',
    done: 'Đã xuất dữ liệu của bạn.',
  },
  restore: {
    title: 'Khôi phục từ tệp',
    description: 'Lấy lại các mục bị thiếu',
    done_one: 'Đã khôi phục {{restored}} mục.',
    done_other: 'Đã khôi phục {{restored}} mục.',
    partial: 'Đã khôi phục {{restored}} mục, bỏ qua {{rejected}} mục bị hỏng.',
    unchanged: 'Bạn đã có đủ mọi mục trong tệp này.',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất?',
    message:
      'Dữ liệu vẫn còn trên máy này và trong tài khoản. Thay đổi mới sẽ đồng bộ khi bạn đăng nhập lại.',
    unsynced_one:
      '{{number}} thay đổi chưa được đồng bộ và chỉ nằm trên máy này cho đến khi bạn đăng nhập lại.',
    unsynced_other:
      '{{number}} thay đổi chưa được đồng bộ và chỉ nằm trên máy này cho đến khi bạn đăng nhập lại.',
  },
  delete: {
    action: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Tài khoản {{email}} và bản sao lưu sẽ bị xóa khỏi máy chủ, mọi thiết bị sẽ đăng xuất. Không thể hoàn tác. Dữ liệu trên máy này vẫn được giữ lại.',
    done: 'Đã xóa tài khoản của bạn.',
  },
  notices: {
    recordRejected: 'Có mục không đồng bộ được. Hãy xem trong Cài đặt.',
    sessionExpired:
      'Bạn đã bị đăng xuất. Hãy đăng nhập lại trong Cài đặt để đồng bộ.',
  },
  errors: {
    email: 'Hãy nhập email theo dạng ten@example.com.',
    codeIncomplete: 'Hãy nhập đủ 6 số.',
    codeIncorrect: 'Mã không đúng. Hãy xem email mới nhất.',
    codeExpired: 'Mã đã hết hạn. Hãy gửi mã mới.',
    codeExhausted: 'Nhập sai quá nhiều lần. Hãy gửi mã mới.',
    rateLimited_one: 'Thử quá nhiều lần. Hãy thử lại sau {{count}} phút.',
    rateLimited_other: 'Thử quá nhiều lần. Hãy thử lại sau {{count}} phút.',
    network: 'Không kết nối được máy chủ. Hãy kiểm tra mạng rồi thử lại.',
    server: 'Máy chủ đang gặp sự cố. Hãy thử lại sau ít phút.',
    device:
      'Máy không hoàn tất được thao tác. Hãy kiểm tra dung lượng trống rồi thử lại.',
    fileTooLarge: 'Tệp quá lớn. Giới hạn là {{size}} MB.',
    fileInvalid: 'Đây không phải tệp xuất từ Railsight.',
  },
};
