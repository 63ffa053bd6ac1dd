import type {Translation} from '../translation';

export const backup: Translation<'backup', 'tr'> = {
  export: {
    title: 'Bir kopya saklayın',
    description:
      'Geçmişinizi, hedeflerinizi, kendi zikirlerinizi, virdlerinizi ve ayarlarınızı tek bir dosyaya kaydedin. Hesap gerekmez.',
    start: 'Yedeği dışa aktar',
    running: 'Yedeğiniz hazırlanıyor…',
    succeeded: 'Yedeğiniz kaydedildi.',
    succeededPartly:
      'Yedeğiniz, bu cihazdaki içe aktarılamayacak bozuk kayıtlar olmadan kaydedildi. Dışarıda kalan kayıt sayısı: {{recordCount}}.',
  },
  import: {
    title: 'Dosyadan geri yükleyin',
    description:
      'Yedek, bu cihazdaki kayıtlarla birleştirilir; hiçbir şey iki kez sayılmaz. Değişiklikleri önceden görürsünüz.',
    start: 'Yedek dosyası seç',
    running: 'Dosya inceleniyor…',
    succeeded:
      'Yedeğiniz içe aktarıldı. Hatırlatmaları Ayarlar’dan açabilirsiniz.',
  },
  privacyNote:
    'Dosya şifrelenmez. Bu cihazın dışında, size özel bir yerde saklayın.',
  preview: {
    title: 'İçe aktarılsın mı?',
    exportedOn: 'Kayıt tarihi: {{date}}',
    confirm: 'İçe aktar',
    running: 'İçe aktarılıyor…',
    nothingNewTitle: 'Yeni bir şey yok',
    nothingNew:
      'Bu yedekteki her şey veya daha güncel hâli bu cihazda zaten var.',
  },
  changes: {
    title: 'Neler değişecek',
    added: 'Eklenecek zikir',
    removed: 'Silinecek zikir',
    removedCaption: 'Bu yedek kaydedilmeden önce geri alınmış veya silinmiş',
    days: 'Günler',
    addedFavourites: 'Eklenecek favoriler',
    removedFavourites: 'Çıkarılacak favoriler',
    settings: 'Ayarlar',
    otherRecords: 'Diğer kayıtlar',
    disabledReminderTimes: 'Kapalı hatırlatma saatleri',
    optionalSteps: 'İsteğe bağlı adımlar',
    todayList: 'Bugün listesi',
    afterPrayerForm: 'Tesbihat türü',
    goalCaption: 'Bugünden itibaren, {{goal}} yerine',
    goalDays: 'Hedefi değişecek günler',
    goalDaysCaption: 'Hedefe ulaşılan günler öyle kalır',
    addedTimes: 'Eklenecek hatırlatma saatleri',
    removedTimes: 'Kaldırılacak hatırlatma saatleri',
    disabledTimes: 'Kapalı kalacak hatırlatma saatleri',
  },
  goalChoice: {
    title: 'Bugünden itibaren günlük hedef',
    device: 'Bu cihazdaki hedef',
    incoming: 'Yedekteki hedef',
  },
  deletedEntries: {
    title: 'Bu yedekten sonra silinenler',
    sheetTitle: 'Geri yüklensin mi?',
    restoreSwitch: 'Bu kayıtları geri yükle',
    restore: 'Geri yükle',
    nothingElse: 'Bu yedekteki diğer her şey bu cihazda zaten var.',
  },
  omissions: {
    title: 'İçe aktarılmayacaklar',
    exportDate: 'Yedeğin tarihi',
    exportDateCaption: 'Eksik veya okunamadı',
    settings: 'Eksik veya tanınmayan ayarlar',
    tables: 'Dosyanın tanınmayan bölümleri',
  },
  recordTypes: {
    setting: 'ayarlar',
    favourite: 'favoriler',
    reminderTime: 'hatırlatma saatleri',
    counterTarget: 'sayaç hedefleri',
    tombstone: 'silinen kayıtlar',
    dayGoal: 'günlük hedefler',
    customDhikr: 'kendi zikirleriniz',
    customRoutine: 'kendi virdleriniz',
    practiceReminder: 'vird ve zikir hatırlatmaları',
    longTermGoal: 'uzun vadeli hedefler',
    counterSession: 'sayaçlar',
    sequenceRun: 'virdler',
    tally: 'sayımlar',
  },
  errors: {
    emptyFile:
      'Bu dosya boş; hiçbir şey içe aktarılmadı. Başka bir kopya seçin veya yedeği yeniden dışa aktarın.',
    damagedFile:
      'Bu yedek eksik veya bozuk; hiçbir şey içe aktarılmadı. Başka bir kopya seçin veya yedeği yeniden dışa aktarın.',
    foreignFile:
      'Bu dosya bir Zâkir yedeği değil; hiçbir şey içe aktarılmadı. Zâkir’in dışa aktardığı bir dosya seçin.',
    newerVersion:
      'Bu yedek Zâkir’in daha yeni bir sürümüne ait; hiçbir şey içe aktarılmadı. Uygulamayı güncelleyip tekrar deneyin.',
    invalidField:
      'Yedeğin “{{fieldPath}}” bölümü eksik veya geçersiz; hiçbir şey içe aktarılmadı. Başka bir kopya seçin veya yedeği yeniden dışa aktarın.',
    invalidRecord:
      'Yedeğin {{tableName}} bölümündeki {{rowNumber}}. kaydın “{{columnName}}” değeri geçersiz; hiçbir şey içe aktarılmadı. Başka bir kopya seçin veya yedeği yeniden dışa aktarın.',
    fileTooLarge:
      'Bu dosya {{megabytes}} MB sınırını aşıyor; hiçbir şey içe aktarılmadı. Bir Zâkir yedeği seçtiğinizden emin olun.',
    unreadableFile:
      'Bu dosya okunamadı; hiçbir şey içe aktarılmadı. Dosya buluttaysa önce indirin, sonra tekrar deneyin.',
    invalidEncoding:
      'Bu dosya UTF-8 metni değil; hiçbir şey içe aktarılmadı. Windows-1254 gibi başka bir kodlamayla yeniden kaydedilmiş bir yedekse özgün dosyayı seçin.',
    exportTooLarge:
      'Bu yedek, Zâkir’in içe aktarabildiği {{megabytes}} MB sınırını aşacağı için kaydedilmedi. Bir kopya saklamak için eşitlemeyi kullanın.',
    unsavedTaps:
      'Son dokunuşlarınız henüz kaydedilmediği için yedek eksik kalırdı. Cihazınızda boş yer olduğundan emin olup tekrar deneyin.',
    exportFailed:
      'Yedek kaydedilemedi. Boş yer olduğundan emin olun veya başka bir konum seçin.',
    previewFailed:
      'Dosya kayıtlarınızla karşılaştırılamadı; hiçbir şey içe aktarılmadı. Lütfen tekrar deneyin.',
    importFailed:
      'İçe aktarma tamamlanamadı; kayıtlarınız güvende. Cihazınızda boş yer olduğundan emin olup tekrar deneyin: hiçbir şey iki kez sayılmaz.',
  },
};
