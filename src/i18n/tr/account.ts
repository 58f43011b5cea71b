import type {account as source} from '../en/account';
import type {Translation} from '../types';

export const account: Translation<typeof source> = {
  title: 'Hesap',
  offer: {
    title: 'Geri yüklemek için giriş yapın',
    description: 'Railsight’ı başka bir telefonda kullandınız mı?',
    dismiss: 'Bu ipucunu gizle',
  },
  signedOut: {
    title: 'Yedekleyin ve eşitleyin',
    message:
      'Kayıtlarınız bu telefonda. Yedeklemek ve diğer cihazlarınızda kullanmak için giriş yapın.',
  },
  expired: {
    title: 'Eşitleme durdu',
    message:
      'Oturumunuz kapandı. Kayıtlarınız hâlâ bu telefonda. Eşitlemek için yeniden giriş yapın.',
  },
  signIn: {
    title: 'Giriş yap',
    done: 'Giriş yaptınız.',
  },
  email: {
    title: 'Gelişiminizi koruyun',
    message: 'E-postanıza bir kod göndeririz. Şifre gerekmez.',
    label: 'E-posta adresi',
    placeholder: 'ad@example.com',
    send: 'Kodu gönder',
    benefits: {
      backup: 'Maçlarınız, alıştırmalarınız ve günlük seriniz yedeklenir.',
      devices: 'Her telefon ve tablette aynı kayıtlar.',
      offline: 'Her şey çevrimdışı da çalışır.',
    },
  },
  code: {
    title: 'E-postanıza bakın',
    message: '{{email}} adresine 6 haneli bir kod gönderdik.',
    label: 'Giriş kodu',
    hint: 'E-posta gelmedi mi? Spam klasörüne bakın.',
    verify: 'Devam et',
    resend: 'Yeni kod gönder',
    resendIn: '{{seconds}} sn sonra yeni kod',
    resent: 'Yeni kod gönderildi.',
    changeEmail: 'Başka adres kullan',
  },
  policy: {
    title: 'Birleştirilsin mi?',
    message: 'Bu telefonda başka bir hesabın ({{email}}) kayıtları var.',
    merge: {
      title: 'Birleştir',
      description: 'Kayıtlar kalır ve {{email}} hesabına eklenir.',
      action: 'Birleştir ve giriş yap',
    },
    replace: {
      title: 'Değiştir',
      description:
        'Kayıtlar bu telefondan silinir ve {{email}} hesabının kayıtları yüklenir.',
      action: 'Değiştir ve giriş yap',
    },
    unsynced_one: 'Eşitlenmemiş {{number}} değişiklik kaybolacak.',
    unsynced_other: 'Eşitlenmemiş {{number}} değişiklik kaybolacak.',
  },
  status: {
    idle: {
      title: 'Her şey eşitlendi',
      description: 'Kayıtlarınız yedeklendi.',
    },
    partial: {
      title: 'Kısmen eşitlendi',
      description: 'Sorunlu kayıtlar var.',
    },
    syncing: {
      title: 'Eşitleniyor…',
      description: 'Son kayıtlarınız alınıyor.',
    },
    retrying: {
      title: 'Hata oldu, tekrar denenecek',
      description: 'Kayıtlarınız bu telefonda güvende.',
    },
    offline: {
      title: 'Bağlantı yok',
      description: 'Bağlantı gelince eşitleme devam eder.',
    },
    pending_one: '{{number}} değişiklik sırada bekliyor.',
    pending_other: '{{number}} değişiklik sırada bekliyor.',
    syncNow: 'Şimdi eşitle',
  },
  failed: {
    row_one: '{{number}} kayıt eşitlenemedi',
    row_other: '{{number}} kayıt eşitlenemedi',
    title: 'Eşitlenemeyen kayıtlar',
    message:
      'Sunucu bunları kabul etmedi. Bu telefonda kalacaklar. Yeniden göndermek için düzenleyip kaydedin ya da hepsini tekrar deneyin.',
    changedOn: 'Değişiklik: {{date}}',
    field: 'Kontrol edin: {{field}}',
    more: '{{number}} kayıt daha',
    types: {
      position: 'Pozisyon',
      tableProfile: 'Masa',
      attempt: 'Deneme',
      drillResult: 'Alıştırma sonucu',
      game: 'Maç',
      goal: 'Hedef',
      dailyEntry: 'Günün Pozisyonu',
      streak: 'Günlük seri',
      other: 'Kayıt',
    },
    fields: {
      name: 'ad',
      note: 'not',
      opponent: 'rakip',
      points: 'sayı',
      innings: 'isteka',
      date: 'tarih',
      target: 'hedef',
      deadline: 'son gün',
    },
  },
  export: {
    title: 'Kayıtları dışa aktar',
    description: 'Bir kopyayı dosya olarak kaydedin',
    done: 'Kayıtlarınız dışa aktarıldı.',
  },
  restore: {
    title: 'Dosyadan geri yükle',
    description: 'Eksik kayıtları geri getirin',
    done_one: '{{restored}} kayıt geri yüklendi.',
    done_other: '{{restored}} kayıt geri yüklendi.',
    partial:
      'Geri yüklenen: {{restored}}. Bozuk olduğu için atlanan: {{rejected}}.',
    unchanged: 'Bu dosyadaki tüm kayıtlar zaten sizde var.',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'Kayıtlarınız bu telefonda ve hesabınızda kalır. Yeni değişiklikler tekrar giriş yaptığınızda eşitlenir.',
    unsynced_one:
      '{{number}} değişiklik henüz eşitlenmedi. Tekrar giriş yapana kadar yalnızca bu telefonda kalır.',
    unsynced_other:
      '{{number}} değişiklik henüz eşitlenmedi. Tekrar giriş yapana kadar yalnızca bu telefonda kalır.',
  },
  delete: {
    action: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      '{{email}} hesabı ve yedeği sunucudan silinir, tüm cihazlarınızda oturum kapanır. Bu işlem geri alınamaz. Bu telefondaki kayıtlar kalır.',
    done: 'Hesabınız silindi.',
  },
  notices: {
    recordRejected: 'Bir kayıt eşitlenemedi. Ayarlar’a bakın.',
    sessionExpired:
      'Oturumunuz kapandı. Eşitlemek için Ayarlar’dan yeniden giriş yapın.',
  },
  errors: {
    email: 'ad@example.com biçiminde bir e-posta adresi girin.',
    codeIncomplete: '6 hanenin hepsini girin.',
    codeIncorrect: 'Kod doğru değil. En son e-postaya bakın.',
    codeExpired: 'Kodun süresi doldu. Yeni kod isteyin.',
    codeExhausted: 'Çok fazla yanlış deneme. Yeni kod isteyin.',
    rateLimited_one: 'Çok fazla deneme. {{count}} dakika sonra tekrar deneyin.',
    rateLimited_other:
      'Çok fazla deneme. {{count}} dakika sonra tekrar deneyin.',
    network: 'Sunucuya ulaşılamadı. Bağlantınızı kontrol edip tekrar deneyin.',
    server: 'Sunucuda bir sorun var. Biraz sonra tekrar deneyin.',
    device:
      'Telefon bu işlemi tamamlayamadı. Boş alanı kontrol edip tekrar deneyin.',
    fileTooLarge: 'Dosya çok büyük. Sınır {{size}} MB.',
    fileInvalid: 'Bu dosya bir Railsight yedeği değil.',
  },
};
