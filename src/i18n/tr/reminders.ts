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
  channelName: 'Hatırlatmalar',
  notices: {
    daily: {
      title: 'Zikir için kısa bir mola',
      body_one: 'Bugünkü hedefinize yalnızca {{count}} zikir kaldı',
      body_other: 'Bugünkü hedefinize {{count}} zikir kaldı',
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
