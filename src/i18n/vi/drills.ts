import type {drills as source} from '../en/drills';
import type {Translation} from '../types';

export const drills: Translation<typeof source> = {
  'ballFirst-1': {
    name: 'Vòng mặt ngoài, nửa bi',
    tip: 'Ngắm tâm bi chủ vào mép bi vàng và để bi lăn tự nhiên. Dày hay mỏng hơn nhiều đều bị đá bi.',
  },
  'ballFirst-2': {
    name: 'Vòng mặt trong',
    tip: 'Độ dày ở đây khá dễ, nhưng lực thì không. Hãy đánh nhẹ: đánh mạnh làm mở góc và bi đi dài.',
  },
  'ballFirst-3': {
    name: 'Ngắn-dài-dài không ép phê',
    tip: 'Không có ép phê nên chỉ độ dày quyết định đường bi. Dày thì ngắn hơn bi đỏ, mỏng thì đi quá.',
  },
  'ballFirst-4': {
    name: 'Dài-dài-ngắn',
    tip: 'Đi ngang bàn rồi ra từ băng ngắn. Chạm mỏng sẽ chui vào góc, nên thà hơi dày một chút.',
  },
  'ballFirst-5': {
    name: 'Hai vòng bàn',
    tip: 'Giữ độ mỏng: bi chủ còn đủ lực đi năm băng và bi vàng không cản đường. Dày hơn chút là đá bi.',
  },
  'ballFirst-6': {
    name: 'Chạm mỏng ép phê',
    tip: 'Góc này do ép phê tạo ra, không phải độ dày. Dùng hết ép phê và ra cơ êm: mạnh tay hoặc thiếu ép phê sẽ bị ngắn.',
  },
  'ballFirst-7': {
    name: 'Cúp ngắn-dài-ngắn',
    tip: 'Đánh trên, không ép phê. Đoạn cuối dài cả mặt bàn, nên hãy kiểm tra lại độ dày trước khi đánh.',
  },
  'ballFirst-8': {
    name: 'Dội ngược',
    tip: 'Ép phê nghịch đưa bi chủ trở lại đúng băng dài đó. Quá mỏng hoặc thiếu ép phê thì bi không quay về.',
  },
  'corner5-1': {
    name: 'Đường cơ bản',
    tip: 'Mọi đường khác đều lấy đường này làm chuẩn. Nếu bị ngắn, hãy kiểm tra ép phê thuận trước khi đổi điểm ngắm.',
  },
  'corner5-2': {
    name: 'Xuất phát từ băng dài',
    tip: 'Trên băng dài, mỗi nút chỉ tính một nửa cho điểm đầu. Hãy đọc theo đường cơ, đừng đọc ngang từ bi.',
  },
  'corner5-3': {
    name: 'Về góc bàn',
    tip: 'Đường cơ bản kết thúc ở góc này. Giữ nguyên ép phê và đưa cơ hết đà để bi còn lực khi tới nơi.',
  },
  'corner5-4': {
    name: 'Xuất phát từ băng ngắn',
    tip: 'Qua giữa bàn, các số điểm về sít lại. Tìm điểm băng 3 trước rồi mới trừ. Nếu bị dài, hãy tăng số ngắm.',
  },
  'corner5-5': {
    name: 'Kết thúc sau băng 4',
    tip: 'Dò ngược đường bi từ hai bi, qua băng 4 về băng 3. Điểm đó chính là điểm về.',
  },
  'corner5-6': {
    name: 'Vòng hẹp',
    tip: 'Cả đường bi nằm trong nửa bàn. Đánh nhẹ và canh ép phê: nhiều quá sẽ bị dài.',
  },
  'corner5-7': {
    name: 'Bi chủ giữa bàn',
    tip: 'Khi bi xa băng, điểm đầu đổi theo điểm ngắm. Xoay cơ quanh bi đến khi điểm đầu trừ điểm ngắm bằng điểm về.',
  },
  'corner5-8': {
    name: 'Đường dài nhất',
    tip: 'Ở giới hạn của bộ số, bi vào băng 1 rất xiên. Hãy ngắm nút thật kỹ: lệch ít sẽ thành lệch nhiều.',
  },
  'plus-1': {
    name: 'Thử ép phê',
    tip: 'Đây là đường chuẩn của bộ Plus. Chỉnh ép phê đến khi bi về đúng, rồi dùng đúng mức đó cho mọi cú Plus.',
  },
  'plus-2': {
    name: 'Sát góc',
    tip: 'Số ngắm nhỏ thì bi chỉ tiến thêm ít. Nhớ chạm băng ngắn trước; nếu bị dài, hãy ngắm gần góc hơn.',
  },
  'plus-3': {
    name: 'Xuống góc xa',
    tip: 'Với bộ Plus, thêm ép phê làm bi ngắn lại chứ không dài ra. Ở đường dài này chỉ dùng một tip.',
  },
  'plus-4': {
    name: 'Ra tới băng ngắn',
    tip: 'Hai bi nằm khá xa sau băng 3. Dò ngược đường ra về băng dài và đọc điểm về tại đó.',
  },
  'plus-5': {
    name: 'Dội về từ cuối bàn',
    tip: 'Bi chủ đi qua hai bi rồi dội về từ băng 4. Dư ép phê làm đường bi ngắn lại, nên hãy canh thật đúng.',
  },
  'plus-6': {
    name: 'Thêm bốn nút',
    tip: 'Mỗi nửa nút trên băng ngắn làm điểm về tăng một nút. Thiếu ép phê thì cú này bị dài.',
  },
  'plus-7': {
    name: 'Tìm điểm đầu',
    tip: 'Bi chủ ở xa băng. Kéo dài đường cơ về băng dài để có điểm đầu, rồi cộng điểm ngắm.',
  },
  'plus-8': {
    name: 'Vòng ra sau',
    tip: 'Đi qua góc rồi chạm hai bi từ phía sau. Thiếu nửa tip ép phê là dài thêm nửa nút.',
  },
  'reverse-1': {
    name: 'Ép phê nghịch cơ bản',
    tip: 'Ép phê hãm bi ở băng 1 và thành thuận từ băng 2. Hãy nhìn điểm chạm băng 2: đó là số cần tới.',
  },
  'reverse-2': {
    name: 'Góc đứng, đường hẹp',
    tip: 'Bi đi ngang gần như thẳng rồi men theo băng ngắn. Thiếu ép phê thì bi trôi dài vào góc.',
  },
  'reverse-3': {
    name: 'Ép phê nghịch rộng',
    tip: 'Từ xa thế này bi dễ bị ngắn. Đừng thêm ép phê hay lực: cả hai đều làm bi ngắn hơn.',
  },
  'reverse-4': {
    name: 'Sâu vào góc',
    tip: 'Băng 2 và băng 3 rất gần nhau. Giữ đủ ép phê, nếu không bi sẽ chạm băng ngắn quá sớm.',
  },
  'reverse-5': {
    name: 'Ép phê nghịch bốn băng',
    tip: 'Bi quay lại băng đầu rồi mới ăn điểm. Ra cơ dài và êm để ép phê còn đến cuối.',
  },
  'reverse-6': {
    name: 'Men theo băng ngắn',
    tip: 'Lách giữa bi vàng và băng, băng sẽ dẫn tới bi đỏ. Nếu bị dài, hãy tăng số ngắm một chút.',
  },
  'reverse-7': {
    name: 'Ép phê nghịch giữa bàn',
    tip: 'Băng 1 ở gần nên dễ bị giật cơ. Đọc điểm đầu theo đường cơ và giữ lực như thường lệ.',
  },
  'reverse-8': {
    name: 'Bốn băng đường hẹp',
    tip: 'Đường bi đi qua hai bên rồi mới ăn điểm. Thiếu nửa tip ép phê là bị dài và trượt.',
  },
  'crossTable-1': {
    name: 'Zíc zắc về góc',
    tip: 'Băng ngắn cạnh hai bi giúp dễ trúng hơn. Các bước hơi ngắn dần, nên ngắm xa hơn công thức một chút.',
  },
  'crossTable-2': {
    name: 'Mỗi bước một nút',
    tip: 'Đánh đúng đường tâm dọc. Chỉ nửa tip ép phê là điểm băng 3 lệch hơn nửa nút.',
  },
  'crossTable-3': {
    name: 'Mỗi bước nửa nút',
    tip: 'Bạn đánh gần như thẳng ngang bàn. Dính chút ép phê nghịch là bi không tiến, nên hãy kiểm tra điểm chạm mỗi lần.',
  },
  'crossTable-4': {
    name: 'Bốn lần ngang bàn',
    tip: 'Hai bi nằm lại phía bạn nên cần thêm lực. Hãy ra cơ dài hơn, đừng vặn cơ.',
  },
  'crossTable-5': {
    name: 'Ngay sau băng 3',
    tip: 'Chọn điểm băng 3 cạnh hai bi và chia khoảng cách cho ba. Bi hay bị ngắn nên ngắm xa hơn một chút.',
  },
  'crossTable-6': {
    name: 'Zíc zắc cuối bàn',
    tip: 'Các đoạn bi rất sát nhau. Dính chút ép phê thuận là vượt qua cả hai bi, nên giữ cơ nằm ngang và đúng tâm.',
  },
  'crossTable-7': {
    name: 'Gần băng 1',
    tip: 'Đếm bước từ chỗ đường cơ gặp băng phía sau bạn, không phải từ bi chủ.',
  },
  'crossTable-8': {
    name: 'Suốt chiều dài bàn',
    tip: 'Mỗi bước hai nút là giới hạn của bộ số. Đánh trên để bi lăn ngay, đừng thêm ép phê để đẩy bi.',
  },
  'endRail-1': {
    name: 'Nhân bảy',
    tip: 'Giữa băng ngắn bên kia là số bảy. Nhân điểm đầu với bảy rồi đẩy bi lăn.',
  },
  'endRail-2': {
    name: 'Nhân tám',
    tip: 'Điểm về càng lớn, bi càng về gần băng dài phía bạn. Chỉ dùng chút ép phê nghịch, lần nào cũng như nhau.',
  },
  'endRail-3': {
    name: 'Từ góc tới góc',
    tip: 'Bạn ngắm sát góc chéo từ cuối bàn. Hãy chắc chắn chạm băng ngắn trước.',
  },
  'endRail-4': {
    name: 'Nhân năm',
    tip: 'Bi chạm băng dài muộn và rất xiên. Ép phê ảnh hưởng nhiều: nửa tip làm điểm về lệch một hai thân bi.',
  },
  'endRail-5': {
    name: 'Đủ bốn băng',
    tip: 'Đi qua góc rồi tới hai bi từ băng dài phía bạn. Đưa cơ hết đà, nếu không bi sẽ hết lực trước khi ăn điểm.',
  },
  'endRail-6': {
    name: 'Nhân chín',
    tip: 'Hai bi nằm ở góc thì dễ trúng. Phải về băng ngắn trước: số ngắm quá cao sẽ đưa bi vào băng dài.',
  },
  'endRail-7': {
    name: 'Nhân sáu từ giữa bàn',
    tip: 'Ước lượng điểm đầu, nhân lên rồi đặt cơ theo đường đó. Chỉnh đến khi đường ấy đi qua bi chủ.',
  },
  'endRail-8': {
    name: 'Đi và về',
    tip: 'Hai lượt dọc bàn làm mọi sai số lớn lên. Ngắm nút từ sau cơ và giữ yên đầu.',
  },
  'ticky-1': {
    name: 'Chui băng ở góc',
    tip: 'Chui nhẹ vào khe và chạm khoảng nửa bi vàng. Chạm băng quá sớm sẽ bị dày.',
  },
  'ticky-2': {
    name: 'Cách góc hai nút',
    tip: 'Bi chủ phải bám băng tới góc. Chạm mỏng sẽ rời băng, nên nếu phân vân hãy ngắm sớm hơn một chút.',
  },
  'ticky-3': {
    name: 'Khe hẹp',
    tip: 'Khe chỉ vừa một bi. Ngắm vào ảnh gương của bi vàng và đừng gồng: chạm dày bi sẽ mất lực.',
  },
  'ticky-4': {
    name: 'Chui băng giữa bàn',
    tip: 'Góc cách hơn ba nút. Chạm hơi mỏng hơn nửa bi: dày hơn sẽ bị đá bi.',
  },
  'ticky-5': {
    name: 'Ra giữa bàn',
    tip: 'Bi đỏ ở xa góc nên phải nhờ ép phê đưa ra. Chạm hơi dày hơn nửa bi và canh ép phê thật đúng.',
  },
  'ticky-6': {
    name: 'Chui băng cự ly gần',
    tip: 'Ở gần thế này bạn thấy rõ điểm chạm. Chọn điểm đó trên băng và lấy đủ nửa bi vàng.',
  },
  'ticky-7': {
    name: 'Né đá bi',
    tip: 'Bi vàng đi sát bi đỏ. Hãy chạm mỏng hơn nửa bi; dày hơn sẽ đẩy nó vào bi đỏ.',
  },
  'ticky-8': {
    name: 'Đường về xa',
    tip: 'Từ góc tới bi đỏ cách nửa bàn. Lặp lại đúng độ dày và ép phê, để ý mình trượt về phía nào.',
  },
  'umbrella-1': {
    name: 'Hai băng rồi chui',
    tip: 'Qua hai băng rồi chui vào khe sau bi vàng. Nếu không quá dày, băng sẽ dẫn bi tới góc.',
  },
  'umbrella-2': {
    name: 'Nửa bi về góc',
    tip: 'Đẩy bi lăn không ép phê và lấy nửa bi vàng. Đánh nhẹ: càng mạnh càng mỏng.',
  },
  'umbrella-3': {
    name: 'Lướt mỏng rồi vòng',
    tip: 'Chỉ lướt qua bi vàng trên đường tới băng 3. Chạm dày sẽ bị đá bi.',
  },
  'umbrella-4': {
    name: 'Men theo băng dài',
    tip: 'Băng ngắn trước rồi chui sau bi vàng. Chạm dày và culê men theo băng tới bi đỏ.',
  },
  'umbrella-5': {
    name: 'A băng giữa bàn',
    tip: 'Cả hai bi đều xa băng nên không có băng trợ giúp. Chạm mỏng bi vàng và giữ lực thật đều.',
  },
  'umbrella-6': {
    name: 'Băng ngắn trước',
    tip: 'Ảnh gương đó cũng dùng được từ băng ngắn. Đánh trên, nhẹ tay và vào dày bi vàng.',
  },
  'umbrella-7': {
    name: 'A băng mặt ngoài',
    tip: 'Đi qua mặt thoáng của bi vàng, phía xa góc. Chạm mỏng thì đường bi ít đổi; chạm dày là hỏng.',
  },
  'umbrella-8': {
    name: 'Qua rồi về',
    tip: 'Một phần tư bi vàng đưa bi chủ sang ngang bàn. Mỏng quá sẽ đi rộng, nên hãy tin con số.',
  },
};
