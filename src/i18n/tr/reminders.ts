import type {Translation} from '../translation';

export const reminders: Translation<'reminders', 'tr'> = {
  daily: 'Günlük hatırlatma',
  inactivity: 'Ara verince',
  inactivityCaption: '3, 7, 14 ve 30. günde',
  permissionDenied:
    'Bildirimler kapalı olduğu için Zâkir hatırlatma gönderemiyor. Saymaya devam edebilirsiniz.',
  openSystemSettings: 'Sistem ayarlarını aç',
  times: {
    row: 'Saatler',
    none: 'Yok',
    separator: ', ',
    title: 'Hatırlatma saatleri',
    hint: 'Hedefinize ulaştığınızda o günün hatırlatmaları durur.',
    empty:
      'Hedefiniz eksik kaldığında bildirim almak için hatırlatma saati ekleyin.',
    remindersOff: 'Günlük hatırlatma kapalı; bu saatlerde bildirim gelmez.',
    add: 'Saat ekle',
    edit: 'Saati değiştir',
    editTime: 'Saati değiştir: {{time}}',
    switch: '{{time}} hatırlatması',
    picker: 'Saat',
    remove: 'Bu saati sil',
    duplicate: 'Bu saatte zaten bir hatırlatmanız var. Başka bir saat seçin.',
    limitReached: 'En fazla {{maxCount}} hatırlatma saati ekleyebilirsiniz.',
  },
  turnOn: 'Hatırlatmaları aç',
  offer: {
    title: 'Hatırlatalım mı?',
    message:
      'Hedefiniz eksik kalırsa veya birkaç gün ara verirseniz nazikçe hatırlatırız. Saatleri Ayarlar’dan seçebilirsiniz.',
  },
  practice: {
    row: 'Vird ve zikir hatırlatmaları',
    title: 'Hatırlatmalar',
    reminder: 'Hatırlatma',
    add: 'Hatırlatma ekle',
    edit: 'Hatırlatmayı değiştir: {{title}}, {{rule}}',
    switch: 'Hatırlatma: {{title}}, {{rule}}',
    delete: 'Bu hatırlatmayı sil',
    hint: 'Her hatırlatma kendi virdini veya zikrini açar; tamamladıysanız gelmez. Açıp kapatmanız yalnızca bu cihazı etkiler.',
    limitReached:
      'En fazla {{maxCount}} hatırlatma ekleyebilirsiniz. Yenisi için birini silin.',
    empty: {
      title: 'Her biri kendi vaktinde',
      message:
        'Bir virdi, zikri veya uzun vadeli hedefi seçtiğiniz saatte ya da namazdan sonra hatırlatalım.',
    },
    offer: {
      title: 'Bunu hatırlatalım mı?',
      message: 'Önceden tamamladıysanız hatırlatma gelmez.',
    },
    chooseDhikr: 'Zikir seç',
    groups: {routine: 'Virdler', goal: 'Uzun vadeli hedefler'},
    timingKinds: {prayer: 'Namazdan sonra', clock: 'Belirli saatte'},
    offset: 'Kaç dakika sonra',
    dayRequired: 'En az bir gün seçin.',
    afterPrayer_one: '{{prayer}} vaktinden yaklaşık {{count}} dk sonra',
    afterPrayer_other: '{{prayer}} vaktinden yaklaşık {{count}} dk sonra',
    tomorrow: 'Yarın',
    nextTime: {
      prayer: '{{day}}, yaklaşık {{time}}',
      clock: '{{day}}, {{time}}',
    },
    noNextTime: 'Bu günlerde hatırlatılacak bir şey kalmadı.',
    off: 'Bu hatırlatma bu cihazda kapalı.',
    goalEnded: 'Hedef sona erdiği için hatırlatılmaz',
  },
  channelName: 'Hatırlatmalar',
  notices: {
    daily: {
      title: 'Zikir için kısa bir mola',
      body_one: 'Bugünkü hedefinize yalnızca {{count}} zikir kaldı',
      body_other: 'Bugünkü hedefinize {{count}} zikir kaldı',
    },
    practice: {
      afterPrayer: 'Namazın ardından birkaç dakikalık tesbihat.',
      routine: 'Hazır olduğunuzda başlayabilirsiniz.',
      dhikr: 'Bu zikir için kısa bir mola.',
      goal: 'Bugün biraz zikir, uzun vadeli hedefinize yaklaştırır.',
    },
    inactivity3: {
      title: 'Sakin bir an',
      body: 'Birkaç zikirle kaldığınız yerden devam edebilirsiniz.',
    },
    inactivity7: {
      title: 'Ne zaman isterseniz',
      body: 'Sayacınız bıraktığınız gibi duruyor.',
    },
    inactivity14: {
      title: 'Küçük bir başlangıç',
      body: 'Yeniden başlamak için bir Sübhânallah yeter.',
    },
    inactivity30: {
      title: 'Her zaman bekleriz',
      body: 'Siz dönene kadar hatırlatmalara ara veriyoruz.',
    },
  },
  activityTarget: '/ {{target}}',
};
