import type {Translation} from '../translation';

export const sync: Translation<'sync', 'tr'> = {
  title: 'Eşitleme',
  switchTitle: 'Bu cihazı eşitle',
  lastSynced: 'Son eşitleme',
  syncNow: 'Şimdi eşitle',
  account: 'Hesap',
  signIn: 'Apple ile Giriş Yap',
  signInFailure: 'Giriş yapılamadı. Bağlantınızı kontrol edip tekrar deneyin.',
  privacy:
    'Eşitleme; sayımlarınızı, sayaç adlarınızı, hedeflerinizi, favorilerinizi, hatırlatma saatlerinizi ve dilinizi Zâkir’in sunucusunda saklar. Adınız veya e-posta adresiniz istenmez.',
  introduction: {
    title: 'Tüm cihazlarınızda tek geçmiş',
    message:
      'Sayımlarınız, hedefiniz ve seriniz her yerde aynı kalsın diye giriş yapın. Zâkir hesap olmadan da eksiksiz çalışır.',
  },
  titles: {
    off: 'Kapalı',
    signedOut: 'Çıkış yapıldı',
    signInNeeded: 'Giriş yapmanız gerekiyor',
    deletionPending: 'Silme işlemi bekliyor',
    offline: 'Çevrimdışı',
    offlineWithChanges: 'Çevrimdışı, değişiklikler bekliyor',
    syncing: 'Eşitleniyor…',
    retrying: 'Eşitlenemedi, tekrar denenecek',
    upToDate: 'Güncel',
  },
  failedRecords_one: '{{count}} kayıt eşitlenemedi',
  failedRecords_other: '{{count}} kayıt eşitlenemedi',
  messages: {
    off: 'Eşitlemeyi açana kadar sayımlarınız bu cihazda kalır.',
    signedOut:
      'Geçmişiniz bu cihazda duruyor. Yeniden eşitlemek için giriş yapın.',
    signInNeeded:
      'Geçmişiniz bu cihazda güvende. Eşitlemeye devam etmek için yeniden giriş yapın.',
    deletionPending:
      'Verileriniz bu cihazdan silindi. Sunucudaki kopya henüz duruyor; sunucuya ulaşılır ulaşılmaz silinecek.',
    deletionAwaitsSignIn:
      'Verileriniz bu cihazdan silindi. Sunucudaki kopya henüz duruyor; silmek için aynı hesapla giriş yapın.',
    offline: 'Saymaya devam edebilirsiniz. Bağlantı gelince eşitleme sürer.',
    offlineWithChanges:
      'Değişiklikleriniz bu cihaza kaydedildi; bağlantı gelince gönderilecek.',
    syncing: 'Bu sırada saymaya devam edebilirsiniz.',
    retrying:
      'Son eşitleme tamamlanamadı. Sayımlarınız bu cihazda güvende; Zâkir kendiliğinden tekrar deneyecek.',
    recordsFailed:
      'Geri kalan her şey güncel. Sunucunun kabul etmediği kayıtlar bu cihazda kalır; “Şimdi eşitle” bunları yeniden gönderir.',
    upToDate: 'Bu cihazdaki her şey hesabınıza kaydedildi.',
  },
  otherAccount: {
    title: 'Bu farklı bir hesap',
    message:
      'Bu cihazdaki geçmiş, daha önce kullandığınız hesaba ait. Ne yapmak istersiniz?',
    merge: 'Bu hesapla birleştir',
    erase: 'Bu cihazdan sil',
    eraseTitle: 'Bu cihazdaki geçmiş silinsin mi?',
    eraseMessage:
      'Bu cihazdaki sayımların, sayaçların, hedeflerin, favorilerin, hatırlatma saatlerinin ve dilin yerini bu hesaptakiler alır. Önceki hesabınıza eşitlenenler orada kalır; gerisi kalıcı olarak silinir.',
    eraseConfirm: 'Sil ve giriş yap',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'Bu cihaz artık eşitlenmez. Hiçbir şey silinmez: geçmişiniz burada, eşitlenenler de hesabınızda kalır.',
    confirm: 'Bu cihazdan çıkış yap',
  },
  deleteAccount: {
    action: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Hesabınız ve ona eşitlenen her şey sunucudan kalıcı olarak silinir, tüm cihazlarınızdan çıkış yapılır. Her cihazdaki geçmiş o cihazda kalır.',
    confirm: 'Hesabımı sil',
    failure:
      'Silme işlemi doğrulanamadı. Bağlantınızı kontrol edip tekrar deneyin.',
    signInFailure: 'Önce yeniden giriş yapın, ardından hesabınızı silin.',
  },
  deleteData: {
    action: 'Tüm verilerimi sil',
    pending: 'Sunucudaki kopya henüz silinmedi',
    title: 'Tüm verileriniz silinsin mi?',
    messages: {
      device:
        'Geçmişiniz, sayaçlarınız, seriniz, favorileriniz, hatırlatmalarınız ve ayarlarınız bu cihazdan silinir. Zikir listesi kalır. Bu işlem geri alınamaz.',
      account:
        'Geçmişiniz, sayaçlarınız, seriniz, favorileriniz, hatırlatmalarınız ve ayarlarınız bu cihazdan ve sunucudan silinir; diğer cihazlarınızdaki geçmiş de ilk eşitlemede silinir. Zikir listesi ve hesabınız kalır. Bu işlem geri alınamaz.',
      signedOutAccount:
        'Geçmişiniz, sayaçlarınız, seriniz, favorileriniz, hatırlatmalarınız ve ayarlarınız bu cihazdan hemen silinir. Sunucudaki ve diğer cihazlarınızdaki kopyalar, burada yeniden giriş yaptığınızda silinir. Zikir listesi kalır. Bu işlem geri alınamaz.',
    },
    confirm: 'Hepsini sil',
    failure: 'Hiçbir şey silinmedi. Lütfen tekrar deneyin.',
  },
};
