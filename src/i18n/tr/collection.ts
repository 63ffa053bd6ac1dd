import type {Translation} from '../translation';

export const collection: Translation<'collection', 'tr'> = {
  search: 'Zikirlerde ara',
  searchPlaceholder: 'Kelime veya anlam arayın',
  shortSearchPlaceholder: 'Ara',
  clearSearch: 'Aramayı temizle',
  filters: {
    all: 'Tümü',
    favourites: 'Favoriler',
  },
  onlyAfterPrayer: {
    fajr: 'Sabah namazından sonra',
    maghrib: 'Akşam namazından sonra',
    witr: 'Vitirden sonra',
  },
  repeatCount_one: '{{count}} defa',
  repeatCount_other: '{{count}} defa',
  favourite: 'Favori',
  count: 'Say',
  total: 'Toplam',
  furtherOccasions: 'Okunduğu diğer vakitler',
  noMatch: {
    title: 'Zikir bulunamadı',
    message:
      'Daha kısa bir kelime, farklı bir yazılış veya anlamında geçen bir kelime deneyin.',
    action: 'Tüm zikirleri göster',
  },
  noFilterMatch: {
    title: '“{{filter}}” içinde sonuç yok',
    message: 'Başka bir kelime deneyin veya tüm zikirlerde arayın.',
    action: 'Tüm zikirlerde ara',
  },
  noFavourites: {
    title: 'Henüz favoriniz yok',
    message: 'Bir zikri açıp kalbe dokunduğunuzda burada görünür.',
    action: 'Zikirlere göz at',
  },
};
