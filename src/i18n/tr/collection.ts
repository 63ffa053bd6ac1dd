import type {Translation} from '../translation';

export const collection: Translation<'collection', 'tr'> = {
  search: 'Zikirlerde ara',
  searchPlaceholder: 'Kelime veya konu arayın',
  shortSearchPlaceholder: 'Ara',
  clearSearch: 'Aramayı temizle',
  filters: {
    all: 'Tümü',
    favourites: 'Favoriler',
    mine: 'Eklediklerim',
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
  placeholder: 'Şu sözlerin yerine ismi veya isteğinizi söyleyin',
  share: 'Paylaş',
  shareFailed: 'Metin paylaşılamadı. Tekrar deneyin.',
  names: {
    title: 'Esmâ-i Hüsnâ',
    source: 'Fazileti ve kaynağı',
    grades:
      'İsimlerin faziletini bildiren hadis sahihtir. Tirmizî’deki bu liste ise zayıf kabul edilmiştir.',
  },
  noMatch: {
    title: 'Zikir bulunamadı',
    message:
      'Daha kısa bir kelime, farklı bir yazılış veya anlamında geçen bir kelime deneyin.',
    action: 'Tüm zikirleri göster',
  },
  noFavourites: {
    title: 'Henüz favoriniz yok',
    message: 'Bir zikri açıp kalbe dokunduğunuzda burada görünür.',
  },
};
