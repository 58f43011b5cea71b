import type {lessons as source} from '../en/lessons';
import type {Translation} from '../types';

export const lessons: Translation<typeof source> = {
  tryIt: 'Thử ngay',
  sections: {
    formula: 'Công thức',
    steps: 'Cách tính',
    stroke: 'Cách ra cơ',
    whenToUse: 'Khi nào nên dùng',
    mistakes: 'Lỗi thường gặp',
    drills: 'Luyện tập',
  },
  legend: {
    start: 'Điểm đầu',
    aim: 'Điểm ngắm',
    arrival: 'Điểm về',
    secondRail: 'Băng 2',
    image: 'Ảnh gương',
  },
  example: 'Trong ví dụ này',
  mirrorResult: 'Đường nửa bi cắt hàng nút tại {{aim}}',
  fineAim:
    'Công thức đưa bi chủ đến gần hai bi. Ở hình này, tinh chỉnh thành {{aim}} cho khả năng trúng cao nhất, và đó là đường bi được vẽ.',
  standardStroke: 'Bộ số dựa trên cú đánh chuẩn: {{tip}}, lực {{speed}}.',
  stepTitles: {
    route: 'Tính ngược từ bi 2',
    cutAngle: 'Tìm góc cắt',
    thickness: 'Đổi ra độ dày',
    arrival: 'Tìm điểm về',
    start: 'Tìm điểm đầu',
    secondRail: 'Tìm điểm băng 2',
    aim: 'Tìm điểm ngắm',
    gap: 'Đo khe hở',
    image: 'Hình dung ảnh gương',
    angle: 'Kiểm tra góc vào',
  },
  ballFirst: {
    summary: 'Chạm bi 1 với độ dày vừa đủ để bi chủ chạy vòng bàn.',
    whenToUse:
      'Hãy nghĩ đến đầu tiên khi có một bi dễ chạm: phần lớn điểm trong trận đến từ cách này. Bi càng gần, càng dễ trúng độ dày.',
    stroke:
      'Đánh trên tâm để bi chủ lăn khi chạm bi. Độ dày quyết định đường vào băng 1; ép phê lái phần còn lại.',
    steps: {
      route:
        'Bắt đầu từ bi 2. Dò ngược đường ba băng về bi 1, rồi xác định hướng bi chủ phải tách ra.',
      cutAngle:
        'Bi chủ đang trượt sẽ tách 90° so với hướng bi 1. Bi chủ đang lăn sẽ cong về trước và lệch khoảng 30° so với hướng ban đầu, với độ dày từ 1/4 đến 3/4 bi.',
      thickness:
        'Hãy thuộc ba mốc: 49° là 1/4 bi, 30° là nửa bi, 14° là 3/4 bi. Với nửa bi, ngắm tâm bi chủ vào mép bi 1.',
    },
    mistakes: {
      first: {
        title: 'Quên đường chạy của bi 1',
        remedy:
          'Bi 1 cũng chạy. Hãy dò đường của nó trước, và đổi độ dày nếu thấy sẽ đá bi.',
      },
      second: {
        title: 'Đánh quá mạnh',
        remedy:
          'Bi chủ dạt ngang xa hơn rồi mới cong, nên vào băng 1 sai chỗ. Chỉ dùng lực vừa đủ.',
      },
      third: {
        title: 'Chọn chạm quá mỏng',
        remedy:
          'Ngắm lệch một chút là góc đổi rất nhiều. Quanh nửa bi, bi chủ đang lăn ít bị sai nhất.',
      },
    },
  },
  corner5: {
    summary:
      'Bộ số nhập môn của mọi cơ thủ: đi ba băng vòng bàn chỉ với một phép trừ.',
    whenToUse:
      'Khi hai bi nằm gần nhau cạnh băng 3 hoặc trên đường bi rời băng 3, và khó chạm bi trước. Các đường này cũng là mốc cho những cú chạm bi trước đi vòng bàn.',
    stroke:
      'Giữ cơ nằm ngang và đẩy bi lăn với ép phê thuận, tức phía bi sẽ rẽ khi vòng bàn.',
    steps: {
      arrival:
        'Bi chủ phải chạm băng 3 ở đâu để đến được hai bi? Đếm từ băng ngắn phía xa. Hãy nhớ một đường: về {{two}} thì bi chạy vào góc.',
      start:
        'Kéo dài đường cơ ra sau đến hàng nút. Góc là {{five}}. Mỗi nút dọc băng dài bớt {{half}}; hai nút đầu trên băng ngắn mỗi nút thêm {{one}}.',
      aim: 'Lấy hiệu, rồi đánh xuyên qua số đó trên băng dài đối diện. Nếu đường ngắm không qua bi chủ, thử điểm đầu kế bên và trừ lại.',
    },
    mistakes: {
      first: {
        title: 'Đọc điểm đầu ngang với bi',
        remedy:
          'Điểm đầu là nơi đường ngắm cắt hàng nút phía sau bi, nên nó đổi theo hướng ngắm.',
      },
      second: {
        title: 'Ngắm vào mép băng',
        remedy:
          'Hãy ngắm xuyên qua nút trên thành gỗ. Ngắm vào mép băng trước nút sẽ làm bi đi dài.',
      },
      third: {
        title: 'Ép phê không đều',
        remedy:
          'Ít ép phê thì về ngắn, nhiều thì về dài. Giữ nguyên cú đánh và chỉ đổi con số.',
      },
    },
  },
  plus: {
    summary:
      'Vào băng ngắn trước, bi sẽ quay về xa thêm đúng bằng số bạn ngắm.',
    whenToUse:
      'Khi bi chủ gần băng dài và hai bi nằm phía sau, gần chính băng đó. Đây là lựa chọn tự nhiên khi đường bộ 50 bị chắn.',
    stroke:
      'Dùng ít ép phê thuận, lực vừa và mượt. Để thử ép phê, đi từ {{three}} ngắm {{three}}: bi phải về {{six}}.',
    steps: {
      arrival:
        'Chọn điểm trên băng dài phía bạn dẫn đến hai bi. Đếm mỗi nút {{one}}, tính từ băng ngắn bạn đánh vào.',
      start:
        'Kéo dài đường cơ ra sau đến chính băng dài đó và đọc theo cùng dãy số.',
      aim: 'Hiệu số chính là điểm ngắm. Trên băng ngắn, cách góc xa nửa nút là {{two}}, mỗi nửa nút tiếp theo thêm {{one}}.',
    },
    mistakes: {
      first: {
        title: 'Quá nhiều ép phê',
        remedy:
          'Ngược với bộ 50, ở đây càng nhiều ép phê càng về ngắn. Thêm một tip là hụt khoảng nửa nút.',
      },
      second: {
        title: 'Đếm nguyên nút trên băng ngắn',
        remedy: 'Số ngắm tính theo nửa nút: giữa băng ngắn là {{five}}.',
      },
      third: {
        title: 'Ngắm quá sát góc',
        remedy:
          'Dưới {{two}} bộ số không còn đúng, và bi có thể chạm băng dài trước. Hãy chọn đường khác.',
      },
    },
  },
  reverse: {
    summary: 'Ép phê hãm bi ở băng 1, rồi đưa bi thoát ra khỏi góc.',
    whenToUse:
      'Khi hai bi gần băng ngắn phía xa mà các đường tự nhiên bị chắn hoặc quá rộng. Cú này nhạy với nỉ và ép phê, nên hãy thử trước trên bàn lạ.',
    stroke:
      'Đặt ép phê ngược hướng bi chạy dọc băng 1. Chính ép phê đó thành thuận ở băng 2 và 3, nên hãy đẩy cơ hết đà.',
    steps: {
      secondRail:
        'Bộ này tính theo băng 2. Chọn một điểm trên băng dài phía bạn, cách góc xa không quá một nút. Đếm mỗi nút {{one}} từ góc đó.',
      start:
        'Kéo dài đường cơ ra sau đến chính băng dài đó và đọc theo cùng dãy số.',
      aim: 'Cộng hai số, trừ {{two}}, rồi lấy hai phần ba. Đánh xuyên qua số đó trên băng dài đối diện.',
    },
    mistakes: {
      first: {
        title: 'Dùng ép phê thuận',
        remedy:
          'Ép phê ngược với bộ 50. Đặt sai bên, bi sẽ chạm băng ngắn ở lần thứ hai.',
      },
      second: {
        title: 'Thiếu ép phê',
        remedy: 'Bi lọt quá sâu vào góc và không còn xoáy để thoát ra.',
      },
      third: {
        title: 'Dùng công thức quá phạm vi',
        remedy: 'Công thức sai khi điểm băng 2 xa góc. Hãy giữ trong một nút.',
      },
    },
  },
  crossTable: {
    summary: 'Đi zíc zắc giữa hai băng dài với ba bước bằng nhau.',
    whenToUse:
      'Khi hai bi cách vài nút, gần băng dài đối diện, và không có chỗ đi vòng. Khoảng giữa phải trống.',
    stroke:
      'Đánh trên tâm, hoàn toàn không ép phê. Bi lăn sẽ giữ các bước đều nhau.',
    steps: {
      arrival:
        'Chọn điểm chạm thứ ba trên băng dài đối diện, ngay trước hai bi. Đếm mỗi nút {{one}} từ băng ngắn mà bi tiến tới.',
      start:
        'Kéo dài đường cơ ra sau đến băng dài phía bạn. Hai băng có cùng dãy số.',
      aim: 'Chia khoảng cách từ điểm đầu đến điểm về cho ba: đó là một bước. Ngắm trước điểm đầu một bước.',
    },
    mistakes: {
      first: {
        title: 'Vô tình có ép phê',
        remedy:
          'Một tip ép phê làm điểm về lệch từ một nút trở lên. Hãy kiểm tra đầu cơ nằm đúng trục giữa.',
      },
      second: {
        title: 'Chạm bi quá sớm',
        remedy:
          'Đường vào băng 3 đi sát hai bi. Hãy dò cả ba lượt ngang trước khi đánh.',
      },
      third: {
        title: 'Làm tròn điểm ngắm',
        remedy:
          'Sai số ở băng 1 sẽ gấp ba ở băng 3. Hãy ngắm vào một điểm thật chính xác.',
      },
    },
  },
  endRail: {
    summary:
      'Bộ số 7: lên xuống hết chiều dài bàn, gần như không ép phê, chỉ với một phép nhân.',
    whenToUse:
      'Khi hai bi gần băng ngắn sau lưng bạn, nơi bộ Plus sẽ chạm băng dài quá sớm.',
    stroke:
      'Bi chạy hai lượt chiều dài bàn, nên hãy đánh trên tâm và đẩy cơ hết đà. Một chút ép phê nghịch giúp giữ đúng góc.',
    steps: {
      arrival:
        'Chọn điểm trên băng ngắn sau lưng. Chính giữa là 7, góc phía bạn là 10, góc còn lại là 4.',
      start:
        'Kéo dài đường cơ ra sau đến hàng nút. Góc là 5, cứ hai nút dọc băng dài thì bớt 1.',
      aim: 'Thay hai số vào công thức. Đếm kết quả trên băng ngắn phía xa, mỗi nút {{one}} từ góc phía bạn.',
    },
    mistakes: {
      first: {
        title: 'Quen tay dùng ép phê thuận',
        remedy:
          'Một tip ép phê làm điểm về lệch hơn nửa nút. Hãy đặt đầu cơ trước khi nhìn băng.',
      },
      second: {
        title: 'Đếm nhầm góc',
        remedy: 'Khác bộ Plus, điểm ngắm được đếm từ phía bạn.',
      },
      third: {
        title: 'Nhắm về đúng góc',
        remedy:
          'Ở điểm về 4 và 10, thứ tự băng có thể đổi. Hãy giữ trong khoảng 5 đến 9.',
      },
    },
  },
  ticky: {
    summary: 'Luồn vào sau bi nằm gần băng để ăn cùng một băng hai lần.',
    whenToUse:
      'Khi bi 1 cách băng nhỉnh hơn một thân bi và bi 2 nằm xa hơn, qua khỏi góc. Khe hở như cái phễu nên cú này dễ hơn bạn tưởng.',
    stroke:
      'Đánh nhẹ, trên tâm, với ít ép phê thuận. Độ culê đưa bi chủ chạy tiếp dọc băng.',
    steps: {
      gap: 'Ước lượng khoảng cách giữa bi 1 và băng theo thân bi. Bi chủ phải lọt qua, nhưng không dư nhiều.',
      image:
        'Hình dung bi chủ dính băng ngay cạnh bi 1. Ảnh gương nằm đối xứng với bi 1 qua tâm của bi chủ đó.',
      aim: 'Ngắm nửa bi vào phía ảnh hướng về mặt bàn. Xem đường đó cắt hàng nút ở đâu và đánh xuyên qua đó.',
    },
    mistakes: {
      first: {
        title: 'Khe quá rộng',
        remedy: 'Bi chủ không quay lại được băng, thế là thiếu một băng.',
      },
      second: {
        title: 'Chạm băng quá sớm',
        remedy: 'Bi chủ chạm bi 1 quá dày và mất đà. Hãy ngắm sâu hơn vào khe.',
      },
      third: {
        title: 'Đánh mạnh',
        remedy:
          'Bi 1 chạy khắp bàn và có thể quay lại đá bi. Hãy đẩy nhẹ cho bi lăn.',
      },
    },
  },
  umbrella: {
    summary: 'Ăn hai băng trước, rồi chạm bi 1 để vào băng thứ ba.',
    whenToUse:
      'Khi bi 1 gần góc hoặc gần băng mà chạm trực tiếp thì không có đường. Đi từ phía sau, bạn đã có sẵn hai băng.',
    stroke:
      'Đánh trên tâm, không ép phê, để cả hai băng phản xạ giống gương nhất.',
    steps: {
      image:
        'Lấy đối xứng bi 1 qua một băng, rồi qua băng kia. Ảnh nằm thẳng qua góc, cách góc đúng bằng bi thật.',
      angle:
        'Xem góc giữa đường ngắm và băng 1. Phép đối xứng đúng nhất ở khoảng 45°.',
      aim: 'Chọn phía bi dẫn đến băng 3, ngắm nửa bi vào ảnh, rồi đọc chỗ đường ngắm cắt hàng nút.',
    },
    mistakes: {
      first: {
        title: 'Tin hẳn vào ảnh gương',
        remedy:
          'Băng thật lệch đủ để chạm nhầm phía bi. Hãy dùng số tinh chỉnh trong Giải hình.',
      },
      second: {
        title: 'Thêm ép phê',
        remedy: 'Cả hai góc dội đều đổi, ảnh gương không còn đúng.',
      },
      third: {
        title: 'Ngắm thẳng vào góc',
        remedy: 'Bi có thể ăn băng sai thứ tự. Hãy cách góc nửa nút.',
      },
    },
  },
};
