import type {lessons as source} from '../en/lessons';
import type {Translation} from '../types';

export const lessons: Translation<typeof source> = {
  tryIt: 'Deneyin',
  sections: {
    formula: 'Formül',
    steps: 'Nasıl sayılır',
    stroke: 'Vuruş',
    whenToUse: 'Ne zaman kullanılır',
    mistakes: 'Sık yapılan hatalar',
    drills: 'Alıştırma yapın',
  },
  legend: {
    start: 'Çıkış',
    aim: 'Hedef',
    arrival: 'Varış',
    secondRail: '2. bant',
    image: 'Ayna görüntüsü',
  },
  example: 'Bu örnekte',
  mirrorResult: 'Yarım top çizgisi elmasları {{aim}} noktasında keser',
  fineAim:
    'Formül sizi toplara götürür. Burada en yüksek şansı veren hassas hedef {{aim}}; çizilen yol da odur.',
  standardStroke: 'Sayılar şu vuruşa göredir: {{tip}}, hız {{speed}}.',
  stepTitles: {
    route: 'Sondan başa düşünün',
    cutAngle: 'Kesme açısını bulun',
    thickness: 'Kalınlığa çevirin',
    arrival: 'Varışı bulun',
    start: 'Çıkışı bulun',
    secondRail: '2. bandı bulun',
    aim: 'Hedefi bulun',
    gap: 'Aralığı ölçün',
    image: 'Ayna görüntüsünü düşünün',
    angle: 'Açıyı kontrol edin',
  },
  ballFirst: {
    summary: 'İlk topa, vuruş topunu masada dolaştıracak kalınlıkta vurun.',
    whenToUse:
      'Rahat ulaşılan bir top varsa önce buna bakın: maçtaki sayıların çoğu böyle alınır. Top ne kadar yakınsa kalınlığı tutturmak o kadar kolaydır.',
    stroke:
      'Vuruş topu yuvarlanarak gitsin diye merkezin üstüne vurun. İlk banda giden çizgiyi kalınlık, sonrasını falso belirler.',
    steps: {
      route:
        'İkinci toptan başlayın. İlk topa doğru üç bantlık yolu geriye izleyin ve vuruş topunun hangi çizgide ayrılması gerektiğini görün.',
      cutAngle:
        'Kayan vuruş topu, ilk topun yoluna 90° açıyla ayrılır. Yuvarlanan top öne kıvrılır ve 1/4 ile 3/4 top arasında kendi çizgisinden yaklaşık 30° sapar.',
      thickness:
        'Üçünü ezberleyin: 49° çeyrek top, 30° yarım top, 14° ise 3/4 toptur. Yarım top için vuruş topunun merkezini ilk topun kenarına nişanlayın.',
    },
    mistakes: {
      first: {
        title: 'İlk topu unutmak',
        remedy:
          'O da hareket eder. Vurmadan önce yolunu izleyin; tuşa gidiyorsa kalınlığı değiştirin.',
      },
      second: {
        title: 'Çok sert vurmak',
        remedy:
          'Vuruş topu kıvrılmadan önce daha çok yana kayar ve ilk banda başka yerden gelir. Yetecek kadar hız kullanın.',
      },
      third: {
        title: 'Çok ince vuruş seçmek',
        remedy:
          'Küçük bir nişan hatası açıyı çok değiştirir. Yuvarlanan top en çok yarım top civarında hata affeder.',
      },
    },
  },
  corner5: {
    summary:
      'Her oyuncunun ilk öğrendiği sistem: tek çıkarmayla masayı üç bant dolaşın.',
    whenToUse:
      'İki top üçüncü bandın yakınında ya da oradan çıkan yol üzerinde yan yanaysa ve ikisine de önce vurmak zorsa kullanın. Aynı yollar, önce top vuruşlarında da rehberdir.',
    stroke:
      'İstekayı yatay tutun ve topu düz falsoyla, yani masada döneceği yönün falsosuyla yuvarlayın.',
    steps: {
      arrival:
        'Toplara ulaşmak için vuruş topu üçüncü banda nerede değmeli? Karşı kısa banttan sayın. Bir yolu ezberleyin: {{two}} varışı köşeye gider.',
      start:
        'İsteka çizginizi geriye, elmaslara uzatın. Köşe {{five}} sayılır. Uzun bantta her elmas {{half}} eksiltir; kısa banttaki ilk iki elmasın her biri {{one}} ekler.',
      aim: 'Çıkıştan varışı çıkarın ve karşı uzun bantta o sayıya doğru vurun. Çizgi topunuzdan geçmiyorsa yakın bir çıkış seçip yeniden hesaplayın.',
    },
    mistakes: {
      first: {
        title: 'Çıkışı topun hizasından okumak',
        remedy:
          'Çıkış, nişan çizgisinin topun arkasında elmasları kestiği yerdir; hedef değişince o da değişir.',
      },
      second: {
        title: 'Banda nişan almak',
        remedy:
          'Ahşaptaki elmasa nişan alın. Önündeki banda nişan alırsanız top uzun gider.',
      },
      third: {
        title: 'Falsoyu değiştirmek',
        remedy:
          'Az falso kısa, çok falso uzun getirir. Vuruşu sabit tutun, yalnızca sayıyı değiştirin.',
      },
    },
  },
  plus: {
    summary:
      'Önce kısa banda gidin; nişan aldığınız sayı kadar geriye dönersiniz.',
    whenToUse:
      'Vuruş topu uzun banda yakınsa ve toplar onun gerisinde, aynı bandın yanındaysa kullanın. 50 sisteminin yolu kapalıyken doğal seçimdir.',
    stroke:
      'Az düz falso ve yumuşak, orta hızda bir vuruş kullanın. Falsonuzu sınamak için çıkış {{three}}, hedef {{three}} oynayın: varış {{six}} olmalı.',
    steps: {
      arrival:
        'Kendi uzun bandınızda toplara götüren noktayı seçin. Vurduğunuz kısa banttan başlayarak her elması {{one}} sayın.',
      start:
        'İsteka çizginizi aynı uzun banda kadar geriye uzatın ve aynı sayılarla okuyun.',
      aim: 'Aradaki fark hedefinizdir. Kısa bantta karşı köşeden yarım elmas ötesi {{two}} sayılır; sonraki her yarım elmas {{one}} ekler.',
    },
    mistakes: {
      first: {
        title: 'Fazla falso',
        remedy:
          'Burada fazla falso, 50 sisteminin tersine, kısa getirir. Bir falso fazlası yaklaşık yarım elmas kaybettirir.',
      },
      second: {
        title: 'Kısa bantta tam elmas saymak',
        remedy:
          'Hedef sayıları yarım elmasla ilerler: kısa bandın ortası {{five}} sayılır.',
      },
      third: {
        title: 'Köşeye çok yakın nişan almak',
        remedy:
          'Hedef {{two}} değerinin altına inince sayılar tutmaz ve top önce uzun banda değebilir. Başka yol seçin.',
      },
    },
  },
  reverse: {
    summary: 'İlk bantta topu tutan, sonra köşeden çıkarıp taşıyan falso.',
    whenToUse:
      'Toplar karşı kısa bandın yakınındaysa ve doğal yollar kapalı ya da fazla genişse kullanın. Çuhaya ve falsoya duyarlıdır; yeni bir masada önce bir kez deneyin.',
    stroke:
      'Falsoyu, topun ilk banttaki gidiş yönünün tersine verin. Aynı falso ikinci ve üçüncü bantta düz çalışır; vuruşu tamamlayın.',
    steps: {
      secondRail:
        'Bu sistem ikinci banda göre sayar. Kendi uzun bandınızda, karşı köşeye en çok bir elmas uzaklıkta bir nokta seçin. O köşeden her elması {{one}} sayın.',
      start:
        'İsteka çizginizi aynı uzun banda kadar geriye uzatın ve aynı sayılarla okuyun.',
      aim: 'İkisini toplayın, {{two}} çıkarın ve üçte ikisini alın. Karşı uzun bantta o sayıya doğru vurun.',
    },
    mistakes: {
      first: {
        title: 'Düz falso vermek',
        remedy:
          'Falso, 50 sistemindekinin tersidir. Yanlış tarafla top ikinci olarak kısa banda gider.',
      },
      second: {
        title: 'Az falso',
        remedy: 'Top köşeye fazla girer ve çıkacak falsosu kalmaz.',
      },
      third: {
        title: 'Formülü zorlamak',
        remedy:
          'İkinci bant köşeden uzaklaşınca formül tutmaz. Bir elmas içinde kalın.',
      },
    },
  },
  crossTable: {
    summary: 'Uzun bantlar arasında üç eşit adımla zikzak çizin.',
    whenToUse:
      'Toplar birkaç elmas ileride, karşı uzun bandın yakınındaysa ve dolaşacak yer yoksa kullanın. Aradaki koridor boş olmalıdır.',
    stroke:
      'Hiç falso vermeden merkezin üstüne vurun. Yuvarlanan top adımlarını eşit tutar.',
    steps: {
      arrival:
        'Karşı uzun bantta, toplardan hemen önceki üçüncü teması seçin. İlerlediğiniz kısa banttan her elması {{one}} sayın.',
      start:
        'İsteka çizginizi kendi uzun bandınıza kadar geriye uzatın. İki bantta da sayılar aynıdır.',
      aim: 'Çıkışla varış arasını üçe bölün: bu bir adımdır. Çıkışın bir adım ilerisine nişan alın.',
    },
    mistakes: {
      first: {
        title: 'İstemeden falso vermek',
        remedy:
          'Bir falso, varışı en az bir elmas kaydırır. Ucun tam orta çizgide olduğuna bakın.',
      },
      second: {
        title: 'Toplara erken değmek',
        remedy:
          'Üçüncü banda giden top, topların çok yakınından geçer. Vurmadan önce üç geçişi de izleyin.',
      },
      third: {
        title: 'Hedefi yuvarlamak',
        remedy:
          'İlk banttaki hata üçüncü bantta üç katına çıkar. Tam bir noktaya nişan alın.',
      },
    },
  },
  endRail: {
    summary:
      'Yedi sistemi: tek çarpmayla, neredeyse falsosuz, masayı gidip gelin.',
    whenToUse:
      'Toplar arkanızdaki kısa bandın yakınındaysa ve artı sistemi uzun banda çok erken geliyorsa kullanın.',
    stroke:
      'Top masayı iki kez geçer; merkezin üstüne vurun ve vuruşu tamamlayın. Çok az ters falso açıyı korur.',
    steps: {
      arrival:
        'Arkanızdaki kısa bantta noktayı seçin. Ortası 7, sizin tarafınızdaki köşe 10, öbür köşe 4 sayılır.',
      start:
        'İsteka çizginizi geriye, elmaslara uzatın. Köşe 5 sayılır; uzun bantta her iki elmas 1 eksiltir.',
      aim: 'İkisini formüle koyun. Sonucu karşı kısa bantta, kendi tarafınızdaki köşeden her elması {{one}} sayarak bulun.',
    },
    mistakes: {
      first: {
        title: 'Alışkanlıkla düz falso vermek',
        remedy:
          'Bir falso, varışı yarım elmastan fazla kaydırır. Banda bakmadan önce ucu yerleştirin.',
      },
      second: {
        title: 'Yanlış köşeden saymak',
        remedy: 'Artı sisteminin tersine, hedef kendi tarafınızdan sayılır.',
      },
      third: {
        title: 'Köşeye oynamak',
        remedy:
          '4 ve 10 varışlarında bant sırası değişebilir. 5 ile 9 arasında kalın.',
      },
    },
  },
  ticky: {
    summary: 'Banda yakın topun arkasına girin ve aynı bandı iki kez alın.',
    whenToUse:
      'İlk top banttan bir toptan biraz fazla açıksa ve ikinci top ileride, köşenin ardındaysa kullanın. Aralık huni gibi çalışır; göründüğünden çok hata affeder.',
    stroke:
      'Yumuşak, merkezin üstünden ve az düz falsoyla vurun. Sırtlı vuruş, topu bant boyunca taşır.',
    steps: {
      gap: 'İlk topla bant arasını top genişliğiyle ölçün. Vuruş topu sığmalı, ama fazla boşluk kalmamalı.',
      image:
        'İlk topun hizasında banda değen bir vuruş topu düşünün. Gerçek top onun merkezinden ne kadar öndeyse, ayna görüntüsü o kadar arkadadır.',
      aim: 'Görüntünün masaya bakan tarafına yarım top nişan alın. Çizginin elmasları kestiği yere doğru vurun.',
    },
    mistakes: {
      first: {
        title: 'Fazla geniş aralık',
        remedy: 'Vuruş topu banda geri dönmez ve bir bant eksik kalır.',
      },
      second: {
        title: 'Banda çok erken değmek',
        remedy:
          'İlk topa kalın gelirsiniz ve vuruş topu durur. Aralığın daha içine nişan alın.',
      },
      third: {
        title: 'Sert vurmak',
        remedy: 'İlk top masayı dolaşıp tuşa gelebilir. Topu yuvarlayın.',
      },
    },
  },
  umbrella: {
    summary: 'Önce iki bant, sonra ilk toptan sıyrılıp üçüncü banda gidin.',
    whenToUse:
      'İlk top bir köşeye ya da banda yakınsa ve doğrudan vuruş bir yere çıkmıyorsa kullanın. Arkasından gelince iki bandı almış olursunuz.',
    stroke:
      'İki bant da aynaya en yakın çalışsın diye topu falsosuz, merkezin üstünden yuvarlayın.',
    steps: {
      image:
        'İlk topu önce bir banda, sonra öbürüne göre yansıtın. Görüntü köşenin tam arkasında, topla aynı uzaklıktadır.',
      angle:
        'Çizginizle ilk bant arasındaki açıya bakın. Ayna en iyi 45° civarında çalışır.',
      aim: 'Topun üçüncü banda götüren tarafını seçin, görüntüye yarım top nişan alın ve çizginin elmasları kestiği yeri okuyun.',
    },
    mistakes: {
      first: {
        title: 'Aynaya körü körüne güvenmek',
        remedy:
          'Gerçek bantlar, topun yanlış tarafına gidecek kadar sapar. Çöz ekranındaki hassas hedefi kullanın.',
      },
      second: {
        title: 'Falso eklemek',
        remedy: 'İki bant açısını da değiştirir ve görüntü geçersiz olur.',
      },
      third: {
        title: 'Köşenin içine nişan almak',
        remedy: 'Top bantları ters sırayla alabilir. Yarım elmas uzak durun.',
      },
    },
  },
};
