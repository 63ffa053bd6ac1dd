import type {Translation} from '../translation';

export const sync: Translation<'sync', 'tr'> = {
  title: 'Eşitleme',
  switchTitle: 'Bu cihazı eşitle',
  lastSynced: 'Son eşitleme',
  syncNow: 'Şimdi eşitle',
  account: 'Hesap',
  signIn: 'Apple ile Giriş Yap',
  signInFailure: 'Giriş yapılamadı.',
  causes: {
    network: 'Bağlantınızı kontrol edip tekrar deneyin.',
    server: 'Zâkir’in sunucusunda bir sorun var. Daha sonra tekrar deneyin.',
    throttled:
      'Sunucu beklenmesini istedi. Birkaç dakika sonra tekrar deneyin.',
    upgradeRequired: 'Zâkir’i güncelleyip tekrar deneyin.',
    unknown: 'Lütfen tekrar deneyin.',
  },
  privacy:
    'Eşitleme; sayımlarınızı, sayaç adlarınızı, metinleriyle birlikte kendi zikir ve virdlerinizi, günlük ve uzun vadeli hedeflerinizi, favorilerinizi, hatırlatmalarınızı ve dilinizi Zâkir’in sunucusunda saklar. Adınız veya e-posta adresiniz istenmez.',
  introduction: {
    title: 'Tüm cihazlarınızda tek geçmiş',
    message:
      'Sayımlarınız, hedefiniz ve seriniz her yerde aynı kalsın diye giriş yapın. Zâkir hesap olmadan da eksiksiz çalışır.',
  },
  titles: {
    accountDeleted: 'Bu hesap silinmiş',
    upgradeRequired: 'Eşitleme için Zâkir’i güncelleyin',
    throttled: 'Sunucu beklenmesini istedi',
    quotaExceeded: 'Hesabınız dolu',
    changesWaiting: 'Değişiklikler bekliyor',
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
    accountDeleted:
      'Hesap artık sunucuda yok; geçmişinizin tek kopyası bu cihazda olabilir. Yedek alın veya yeni bir hesapla eşitlemek için giriş yapın.',
    upgradeRequired:
      'Başka bir cihazınız daha yeni bir sürüm kullanıyor. Değişiklikleriniz bu cihaza kaydedildi; güncellemeden sonra gönderilecek.',
    throttled:
      'Sayımlarınız bu cihazda güvende. Eşitleme {{time}} civarında kendiliğinden sürecek.',
    quotaExceeded:
      'Sunucuda yer kalmadığı için yeni değişiklikler bu cihazda kalıyor. Diğer cihazlarınızdaki değişiklikler gelmeye devam ediyor. İkinci bir kopya için yedek alın.',
    changesWaiting:
      'Son değişiklikleriniz bu cihaza kaydedildi; birazdan gönderilecek.',
    networkFailure:
      'Sunucuya ulaşılamadı. Bağlantınızı kontrol edin. Sayımlarınız bu cihazda güvende; Zâkir kendiliğinden tekrar deneyecek.',
    serverFailure:
      'Zâkir’in sunucusunda bir sorun var. Sayımlarınız bu cihazda güvende; Zâkir kendiliğinden tekrar deneyecek.',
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
      'Bu cihazdaki sayımların, sayaçların, hedeflerin, favorilerin, hatırlatmaların ve dilin yerini bu hesaptakiler alır. Önceki hesabınız silinmediyse ona eşitlenenler orada kalır; gerisi kalıcı olarak silinir.',
    eraseConfirm: 'Sil ve giriş yap',
  },
  deletedAccount: {
    title: 'Önceki hesap silinmiş',
    message:
      'Bu cihazdaki geçmiş o hesaba aitti ve tek kopya olabilir. Ne yapmak istersiniz?',
    eraseMessage:
      'Silinen hesabın sunucuda kopyası yok. Bir yedeğiniz veya başka bir cihazınız yoksa bu geçmiş kalıcı olarak kaybolur.',
  },
  waitingDeletion: {
    title: 'Bekleyen bir silme işlemi var',
    message:
      'Bu cihazda bu hesap için “Tüm verilerimi sil” seçilmiş ({{time}}), ancak istek sunucuya ulaşmamış. Giriş yaparsanız hesabın o ana kadarki verileri sunucudan ve diğer cihazlarınızdan silinir.',
    confirm: 'Verileri sil ve giriş yap',
  },
  goalChoice: {
    title: 'Hangi günlük hedef geçerli olsun?',
    message:
      'Bu cihazın ve hesabınızın hedefleri farklıydı. Seçiminiz bugünden itibaren tüm cihazlarınızda geçerli olur. O zamana kadar hesabın hedefi geçerlidir.',
    device: 'Bu cihazın hedefi: {{goal}}',
    incoming: 'Hesabın hedefi: {{goal}}',
  },
  prompts: {
    signInNeeded: 'Siz yeniden giriş yapana kadar eşitleme durdu.',
    accountDeleted: 'Geçmişinizin tek kopyası bu cihazda olabilir.',
    upgradeRequired: 'Değişiklikleriniz bu cihazda bekliyor.',
    quotaExceeded: 'Yeni değişiklikler bu cihazda kalıyor.',
    goalConflict: 'Bu cihazın ve hesabınızın hedefleri farklıydı.',
  },
  corruption: {
    title: 'Kayıtlarınız hasar görmüş',
    message:
      'Hiçbir şey silinmedi, ancak Zâkir kayıt dosyasını kullanamıyor. Dosyayı ayırıp baştan başlayın, ardından geçmişinizi yedekten veya hesabınızdan geri yükleyin. Hasarlı dosya, tüm verilerinizi silene veya Zâkir’i kaldırana kadar bu cihazda kalır.',
    setAside: 'Dosyayı ayır ve baştan başla',
    failure: 'Dosya ayrılamadı. Cihazınızı yeniden başlatıp tekrar deneyin.',
  },
  restore: {
    title: 'Geçmişinizi geri getirin',
    message:
      'Hasarlı dosya ayrıldı; Zâkir şu an boş. Daha sonra Ayarlar’dan da geri yükleyebilirsiniz.',
    sync: 'Hesaptan geri yükle',
    backup: 'Yedekten geri yükle',
    skip: 'Geri yüklemeden devam et',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'Bu cihaz artık eşitlenmez. Hiçbir şey silinmez: geçmişiniz burada, eşitlenenler de hesabınızda kalır.',
    deletedAccountMessage:
      'Geçmişiniz bu cihazda kalır; tek kopyası bu olabilir.',
    confirm: 'Bu cihazdan çıkış yap',
  },
  deleteAccount: {
    action: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Hesabınız ve ona eşitlenen her şey sunucudan kalıcı olarak silinir, tüm cihazlarınızdan çıkış yapılır. Her cihazdaki geçmiş o cihazda kalır.',
    confirm: 'Hesabımı sil',
    failure: 'Silme işlemi doğrulanamadı.',
    alreadyDeleted:
      'Bu hesap zaten silinmişti. O zamandan beri başka bir cihazda giriş yaptıysanız geçmişiniz yeni bir hesapta duruyor. Onu da silmek için burada giriş yapın.',
    signInFailure: 'Önce yeniden giriş yapın, ardından hesabınızı silin.',
  },
  deleteData: {
    action: 'Tüm verilerimi sil',
    pending: 'Sunucudaki kopya henüz silinmedi',
    title: 'Tüm verileriniz silinsin mi?',
    messages: {
      device:
        'Geçmişiniz, hedefleriniz, kendi zikir ve virdleriniz, favorileriniz, hatırlatmalarınız ve ayarlarınız bu cihazdan silinir. Hazır zikirler kalır. Bu işlem geri alınamaz.',
      account:
        'Geçmişiniz, hedefleriniz, kendi zikir ve virdleriniz, favorileriniz, hatırlatmalarınız ve ayarlarınız bu cihazdan ve sunucudan silinir; diğer cihazlarınızdaki geçmiş de ilk eşitlemede silinir. Hazır zikirler ve hesabınız kalır. Bu işlem geri alınamaz.',
      signedOutAccount:
        'Geçmişiniz, hedefleriniz, kendi zikir ve virdleriniz, favorileriniz, hatırlatmalarınız ve ayarlarınız bu cihazdan hemen silinir. Sunucudaki ve diğer cihazlarınızdaki kopyalar, burada yeniden giriş yaptığınızda silinir. Hazır zikirler kalır. Bu işlem geri alınamaz.',
    },
    confirm: 'Hepsini sil',
    failure: 'Hiçbir şey silinmedi. Lütfen tekrar deneyin.',
  },
};
