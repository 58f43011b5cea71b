import type {drills as source} from '../en/drills';
import type {Translation} from '../types';

export const drills: Translation<typeof source> = {
  'ballFirst-1': {
    name: 'Dıştan dönüş, yarım top',
    tip: 'Vuruş topunun merkezini sarının kenarına nişanlayıp yuvarlayın. Belirgin kalın ya da ince vuruş tuş getirir.',
  },
  'ballFirst-2': {
    name: 'İçten dönüş',
    tip: 'Burada kalınlıkta pay var, hızda yok. Yumuşak vurun: sert vuruş açıyı açar ve top uzun kaçar.',
  },
  'ballFirst-3': {
    name: 'Falsosuz kısa-uzun-uzun',
    tip: 'Falso olmadığı için yolu yalnızca kalınlık belirler. Kalın vuruş kırmızıdan kısa kalır, ince vuruş geçer.',
  },
  'ballFirst-4': {
    name: 'Uzun-uzun-kısa',
    tip: 'Masayı enine geçip kısa banttan çıkın. İnce vuruş köşeye dalar; şaşacaksanız biraz kalın şaşın.',
  },
  'ballFirst-5': {
    name: 'Beş bant',
    tip: 'İnce vurun: vuruş topu beş bant için hızını korur, sarı da yoluna çıkmaz. Biraz kalını tuş olur.',
  },
  'ballFirst-6': {
    name: 'Falsoyla ince vuruş',
    tip: 'Bu açıyı vuruş değil falso yaratır. Tam falso ve sakin vuruş kullanın: sertlik ya da az falso kısa bırakır.',
  },
  'ballFirst-7': {
    name: 'Kısa-uzun-kısa',
    tip: 'Falsosuz, üstten vurun. Son yol bir masa boyu; vurmadan önce kalınlığı bir kez daha kontrol edin.',
  },
  'ballFirst-8': {
    name: 'Geri dönüş',
    tip: 'Ters falso, topu aynı uzun banda geri getirir. Fazla ince ya da az falsolu vuruşta top dönmez.',
  },
  'corner5-1': {
    name: 'Temel yol',
    tip: 'Diğer bütün yollar buna göre ölçülür. Kısa kalıyorsanız hedefi değiştirmeden önce falsonuzu kontrol edin.',
  },
  'corner5-2': {
    name: 'Uzun banttan çıkış',
    tip: 'Uzun bantta her elmas, çıkış için yarı değerde sayılır. Sayınızı topun hizasından değil, isteka doğrultusundan okuyun.',
  },
  'corner5-3': {
    name: 'Köşeye doğru',
    tip: 'Temel yol bu köşede biter. Aynı falsoyla vuruşu tamamlayın ki top oraya hızını yitirmeden varsın.',
  },
  'corner5-4': {
    name: 'Kısa banttan çıkış',
    tip: 'Ortadan sonra varış sayıları sıklaşır. Önce üçüncü bant noktasını bulun, sonra çıkarın. Uzun kaçıyorsa hedef sayısını artırın.',
  },
  'corner5-5': {
    name: 'Dördüncü banttan',
    tip: 'Yolu toplardan geriye, dördüncü banttan üçüncüye doğru izleyin. O nokta varış sayınızdır.',
  },
  'corner5-6': {
    name: 'Dar dönüş',
    tip: 'Vuruşun tamamı masanın yarısında kalır. Yumuşak oynayın ve falsoyu ölçün: fazlası uzun kaçırır.',
  },
  'corner5-7': {
    name: 'Vuruş topu açıkta',
    tip: 'Banttan uzakta çıkış, hedefle birlikte değişir. Çıkış eksi hedef varışı verene dek istekayı topun üzerinde çevirin.',
  },
  'corner5-8': {
    name: 'En uzun yol',
    tip: 'Sistemin sınırında top ilk banda yatık girer. Elması dikkatle nişanlayın: küçük hata büyür.',
  },
  'plus-1': {
    name: 'Falsonuzu sınayın',
    tip: 'Artı sisteminin referans yolu budur. Top varana dek falsonuzu ayarlayın, sonra her vuruşta aynı falsoyu kullanın.',
  },
  'plus-2': {
    name: 'Köşeye yakın',
    tip: 'Küçük hedef sayısı az ilerleme demektir. Önce kısa bandı bulun; uzun kaçıyorsa köşeye daha yakın nişan alın.',
  },
  'plus-3': {
    name: 'Uzak köşeye',
    tip: 'Artı sisteminde fazla falso topu uzatmaz, kısaltır. Bu uzun yolda tek falsoyla yetinin.',
  },
  'plus-4': {
    name: 'Kısa banda devam',
    tip: 'Toplar üçüncü banttan epey ileride. Toplara giden çizgiyi uzun banda kadar geri izleyip varışı orada okuyun.',
  },
  'plus-5': {
    name: 'Dipten geri dönüş',
    tip: 'Vuruş topu topları geçip dördüncü banttan geri gelir. Fazla falso yolu kısaltır; tam ölçüsünde verin.',
  },
  'plus-6': {
    name: 'Dört elmas ileri',
    tip: 'Kısa banttaki her yarım elmas varışa bir tam elmas ekler. Falso az olursa bu vuruş uzun kaçar.',
  },
  'plus-7': {
    name: 'Çıkışı bulun',
    tip: 'Vuruş topu banttan uzak. Çıkış için isteka çizgisini geriye, uzun banda uzatın; sonra hedefi ekleyin.',
  },
  'plus-8': {
    name: 'Arkadan dolanma',
    tip: 'Köşeden dönüp toplara arkadan gelin. Yarım falso eksik, yarım elmas uzun demektir.',
  },
  'reverse-1': {
    name: 'İlk ters falso',
    tip: 'Falso ilk bantta topu tutar, ikinciden sonra yürütür. İkinci banttaki noktayı izleyin: sayınız odur.',
  },
  'reverse-2': {
    name: 'Dik ve dar',
    tip: 'Top neredeyse dik geçer, sonra kısa bant boyunca ilerler. Falso az olursa köşeye doğru uzun kaçar.',
  },
  'reverse-3': {
    name: 'Geniş ters falso',
    tip: 'Bu kadar geriden top kısa kalmaya yatkındır. Falso ya da güç eklemeyin: ikisi de daha da kısaltır.',
  },
  'reverse-4': {
    name: 'Köşenin dibine',
    tip: 'İkinci ve üçüncü bant birbirine yakın. Falsoyu eksiltmeyin, yoksa top kısa banda erken varır.',
  },
  'reverse-5': {
    name: 'Dört bant ters falso',
    tip: 'Top sayıdan önce ilk banda geri döner. Falsonun sonuna kadar sürmesi için uzun ve akıcı vurun.',
  },
  'reverse-6': {
    name: 'Kısa bant boyunca',
    tip: 'Sarıyla bandın arasına girin; bant sizi kırmızıya götürür. Uzun kaçıyorsa hedef sayısını biraz artırın.',
  },
  'reverse-7': {
    name: 'Açıktan ters falso',
    tip: 'İlk bant yakın olduğundan kesik vurmak isteyebilirsiniz. Çıkışı isteka boyunca okuyun ve her zamanki hızınızı koruyun.',
  },
  'reverse-8': {
    name: 'Dar koridorda dört bant',
    tip: 'Yol, sayıdan önce topların iki yanından geçer. Yarım falso eksik olursa uzun kaçar.',
  },
  'crossTable-1': {
    name: 'Köşeye zikzak',
    tip: 'Topların yanındaki kısa bant sayıyı kolaylaştırır. Adımlar biraz kısalır; formülden azıcık ileri nişan alın.',
  },
  'crossTable-2': {
    name: 'Adım başı bir elmas',
    tip: 'Tam dikey orta çizgiye vurun. Yarım falso, üçüncü bandı yarım elmastan fazla kaydırır.',
  },
  'crossTable-3': {
    name: 'Adım başı yarım elmas',
    tip: 'Neredeyse dik vuruyorsunuz. En ufak ters falso ilerlemeyi durdurur; her denemede vuruş noktanızı kontrol edin.',
  },
  'crossTable-4': {
    name: 'Dört tam geçiş',
    tip: 'Toplar sizin tarafınızda, bu yüzden daha çok hız gerekir. İstekayı bükmeden, vuruşu uzatarak hızlanın.',
  },
  'crossTable-5': {
    name: 'Üçüncü bandın dibinde',
    tip: 'Topların yanındaki üçüncü bant noktasını seçip mesafeyi üçe bölün. Top kısa kaldığı için azıcık ileri nişan alın.',
  },
  'crossTable-6': {
    name: 'Masa ucunda zikzak',
    tip: 'Geçişler arasında yer az. Ufak bir düz falso iki topu da geçirir; istekayı yatay ve ortada tutun.',
  },
  'crossTable-7': {
    name: 'İlk banda yakın',
    tip: 'Adımları vuruş topundan değil, isteka çizgisinin arkanızdaki banda değdiği yerden sayın.',
  },
  'crossTable-8': {
    name: 'Masa boyunca',
    tip: 'Adım başı iki elmas sistemin sınırıdır. Top hemen yuvarlansın diye üstten vurun, falsoyla yardım etmeyin.',
  },
  'endRail-1': {
    name: 'Yediyle çarpın',
    tip: 'Karşı kısa bandın ortası yedidir. Çıkışınızı yediyle çarpın ve topu yuvarlayın.',
  },
  'endRail-2': {
    name: 'Sekizle çarpın',
    tip: 'Varış büyüdükçe top sizin uzun bandınıza daha yakın döner. Her seferinde aynı, çok az ters falso verin.',
  },
  'endRail-3': {
    name: 'Köşeden köşeye',
    tip: 'Bir masa boyu uzaktan çapraz köşenin yakınına nişan alıyorsunuz. Önce kısa bandı bulduğunuzdan emin olun.',
  },
  'endRail-4': {
    name: 'Beşle çarpın',
    tip: 'Top uzun banda geç ve yatık gelir. Falso burada çok etkilidir: yarım falso varışı bir iki top kaydırır.',
  },
  'endRail-5': {
    name: 'Dört bandın hepsi',
    tip: 'Köşeden dönüp toplara kendi uzun bandınızdan gelin. Vuruşu tamamlayın, yoksa top sayıdan önce durur.',
  },
  'endRail-6': {
    name: 'Dokuzla çarpın',
    tip: 'Köşedeki topları bulmak kolaydır. Önce kısa banda varın: hedef sayısı fazla olursa top uzun banda gider.',
  },
  'endRail-7': {
    name: 'Açıktan altıyla çarpın',
    tip: 'Bir çıkış tahmin edin, çarpın ve istekayı o çizgiye koyun. Çizgi vuruş topundan geçene dek düzeltin.',
  },
  'endRail-8': {
    name: 'Gidiş dönüş',
    tip: 'İki masa boyu her hatayı büyütür. Elması istekanın arkasından nişanlayın ve başınızı oynatmayın.',
  },
  'ticky-1': {
    name: 'Köşede tiki',
    tip: 'Aralığa yumuşak girip sarının yarısını alın. Banda erken değerseniz vuruş fazla kalın olur.',
  },
  'ticky-2': {
    name: 'İki elmas açıkta',
    tip: 'Top köşeye kadar banda yakın gitmeli. İnce vuruş banttan açılır; kararsızsanız azıcık öne nişan alın.',
  },
  'ticky-3': {
    name: 'Dar aralık',
    tip: 'Aralık yalnızca bir top. Sarının ayna görüntüsüne nişan alın ve zorlamayın: kalın vuruş hızı öldürür.',
  },
  'ticky-4': {
    name: 'Bant ortasında tiki',
    tip: 'Köşe üç elmastan uzakta. Yarım toptan biraz ince vurun: daha kalını tuşla biter.',
  },
  'ticky-5': {
    name: 'Masanın ortasına',
    tip: 'Kırmızı köşeden uzak; sizi oraya falso taşımalı. Yarım toptan biraz kalın vurun ve falsoyu tam verin.',
  },
  'ticky-6': {
    name: 'Yakından tiki',
    tip: 'Bu kadar yakından temas noktası görünür. Noktayı bantta seçin ve sarının en az yarısını alın.',
  },
  'ticky-7': {
    name: 'Tuştan kaçın',
    tip: 'Sarı, kırmızının hemen yanından geçer. Yarım toptan ince vurun; daha kalını onu kırmızıya sürer.',
  },
  'ticky-8': {
    name: 'Uzun dönüş',
    tip: 'Köşeyle kırmızı arasında yarım masa var. Aynı kalınlık ve falsoyu yineleyin, hangi yandan kaçırdığınıza bakın.',
  },
  'umbrella-1': {
    name: 'İki bant, içeriden',
    tip: 'İki banttan sarının arkasındaki aralığa girin. Fazla kalın vurmazsanız bant sizi köşeye götürür.',
  },
  'umbrella-2': {
    name: 'Yarım topla köşeye',
    tip: 'Topu falsosuz yuvarlayıp sarının yarısını alın. Yumuşak vurun: hız arttıkça vuruş incelir.',
  },
  'umbrella-3': {
    name: 'Sıyırıp dönün',
    tip: 'Üçüncü banda giderken sarıyı yalnızca sıyırın. Kalın vuruş tuşla sonuçlanır.',
  },
  'umbrella-4': {
    name: 'Uzun bant boyunca',
    tip: 'Önce kısa bant, sonra sarının arkası. Kalın vurup bant boyunca kırmızıya kadar takip edin.',
  },
  'umbrella-5': {
    name: 'Açık şemsiye',
    tip: 'İki top da açıkta; bant yardım etmez. Sarıyı ince alın ve hızınızı sabit tutun.',
  },
  'umbrella-6': {
    name: 'Önce kısa bant',
    tip: 'Aynı ayna görüntüsü kısa banttan da çalışır. Üstten ve yumuşak vurun, sarıya kalın girin.',
  },
  'umbrella-7': {
    name: 'Dıştan şemsiye',
    tip: 'Sarının köşeden uzak, açık tarafından geçin. İnce temas yolu az değiştirir; kalını bozar.',
  },
  'umbrella-8': {
    name: 'Karşıya ve geri',
    tip: 'Sarının çeyreği sizi masanın karşısına çevirir. Fazla ince olursa top açılır; hesaba güvenin.',
  },
};
