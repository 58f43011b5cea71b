import type {solution as source} from '../en/solution';
import type {Translation} from '../types';

export const solution: Translation<typeof source> = {
  solvingTitle: 'Đang giải',
  solving: 'Đang thử cả tám bộ số…',
  refining: 'Đã có một đường. Đang tìm đường chắc hơn…',
  openLesson: 'Học bộ số này',
  aimCaption: 'Ngắm vào nút trên băng 1',
  fineAim: 'Tinh chỉnh {{aim}}',
  mirrorAim: 'nửa bi vào ảnh gương',
  cutAngle: 'góc cắt {{angle}}',
  chance: 'Khả năng trúng',
  margin: 'sai số {{margin}}',
  otherRoutes: 'Đường khác',
  pathTitle: 'Mô tả đường bi',
  statuses: {
    kiss: 'Đá bi',
    noPoint: 'Không trúng',
    outOfRange: 'Ngoài phạm vi',
  },
  kiss: {
    shownBeforeRail: 'Đá bi trước băng 1',
    shownAfterRail: 'Đá bi sau băng {{railNumber}}',
    naturalBeforeRail: 'Đường tự nhiên bị đá bi trước băng 1',
    naturalAfterRail: 'Đường tự nhiên bị đá bi sau băng {{railNumber}}',
    alternative: '{{name}} không đá bi, {{chance}}',
    noAlternative: 'Không tìm thấy đường nào né được đá bi.',
    showKiss: 'Xem đá bi',
    showClean: 'Xem cách né',
    clean: 'Không đá bi',
  },
  noPoint: {
    title: 'Bộ số này không ăn điểm ở hình này',
    noRouteTitle: 'Không tìm thấy đường ăn điểm',
    constrained: 'Ép phê, lực hoặc độ dày bạn cố định đang giới hạn việc tìm.',
    otherSystem: 'Bộ số khác có đường ăn điểm.',
    noRoute: 'Hãy kiểm tra vị trí bi, hoặc đánh phòng thủ.',
    frozen:
      'Bi chủ dính bi 1 nên không được đánh thẳng vào nó. Hãy đánh băng hoặc bi còn lại trước, hoặc xin đặt lại bi.',
    outOfRange: 'Phạm vi áp dụng: {{range}}',
    showBest: 'Xem đường tốt nhất',
    clearConstraints: 'Giải tự do',
  },
  swap: {
    title: 'Thử chạm bi {{color}} trước',
    message: 'Khả năng trúng {{chance}}.',
    action: 'Đổi',
  },
  explanation: {
    leftHit: 'Chạm mặt trái bi {{color}} với độ dày {{thickness}}.',
    rightHit: 'Chạm mặt phải bi {{color}} với độ dày {{thickness}}.',
    route: 'Bi chủ lệch {{angle}} rồi đi băng {{rails}} tới bi {{color}}.',
    namedRoute:
      '{{name}}: bi chủ lệch {{angle}} rồi đi băng {{rails}} tới bi {{color}}.',
    secondKiss: 'Bi {{first}} đá vào bi {{second}} trước khi bi chủ tới.',
    cueKiss: 'Bi {{first}} chạm bi chủ lần thứ hai trước khi ăn điểm.',
    miss: 'Đánh như hình thì không ăn điểm.',
    longRail: 'dài',
    shortRail: 'ngắn',
    track:
      'Điểm đầu là {{start}} và hai bi nằm trên đường về {{arrival}}, nên bộ số cho {{aim}}.',
    ticky:
      'Đường nửa bi tới ảnh gương của bi {{color}} cắt nút {{aim}} ở góc {{angle}}, đưa bi chủ trở lại đúng băng đó.',
    umbrella:
      'Đường nửa bi tới ảnh gương của bi {{color}} sau góc bàn cắt nút {{aim}} ở góc {{angle}}, nên có hai băng trước khi chạm bi 1.',
    fineAim:
      'Số đó đưa bi chủ tới gần; ngắm {{fineAim}} như hình vẽ thì dễ trúng cả hai bi nhất.',
  },
  assumptions: {
    title: 'Giả định và nguồn',
    formula: 'Công thức',
    deflection:
      'Bi chủ đang trượt tách theo đường tiếp tuyến. Bi chủ đang lăn lệch khoảng 30°.',
    calibration: 'Bàn và số bù',
    offsets: '{{table}}: hiệu chỉnh {{calibrated}}, tự chỉnh {{manual}}.',
    manualOffset:
      'Số bù bạn tự chỉnh chỉ dời điểm ngắm sau khi mô phỏng. Đường bi và khả năng trúng chưa tính số đó.',
    simulation: 'Mô phỏng',
    physics:
      'Bàn 2,84 × 1,42 m, bi 61,5 mm, cơ nằm ngang. Chưa tính độ bạt và độ cong, nên hãy tự trừ độ bạt của cơ. Một tip bằng 0,15 bán kính bi. Lực tính theo số băng ngắn chạm được khi đánh thẳng dọc bàn.',
    chance:
      'Khả năng trúng là ước tính cho người đánh chuẩn: tỉ lệ các cú ăn điểm và không đá bi khi hướng lệch 0,2°, lực lệch 6% và điểm chạm lệch khoảng 1 mm.',
  },
  save: {
    title: 'Lưu hình bi',
    noteHint: 'Không bắt buộc. Hình bi sẽ nằm trong Lịch sử.',
    saved: 'Đã lưu hình bi vào Lịch sử.',
  },
  log: {
    title: 'Ghi kết quả',
    madeLogged: 'Đã ghi cú trúng.',
    missLogged: 'Đã ghi cú trượt.',
  },
  compare: {
    title: 'So sánh',
    aim: 'Ngắm',
    arrival: 'Về',
    margin: 'Sai số',
    chance: 'Trúng',
    use: 'Chọn: {{name}}',
    legend:
      'Với bi trước, số ngắm là độ dày. Về là nơi đường bi được vẽ đi tới. Sai số là mức ngắm lệch mà vẫn trúng.',
  },
  whatIf: {
    open: 'Nếu đánh khác đi thì sao?',
    title: 'Thử đổi cú đánh',
    reset: 'Hoàn tác thay đổi',
    leave: 'Về cú đánh gợi ý',
  },
};
