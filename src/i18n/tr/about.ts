import type {Translation} from '../translation';

export const about: Translation<'about', 'tr'> = {
  version: 'Sürüm {{version}}',
  linkFailed: 'Bağlantı açılamadı. Tarayıcınızda {{address}} adresine gidin.',
  privacy: {
    title: 'Gizlilik',
    policy: 'Gizlilik politikası',
    tracking: {
      title: 'Takip yok',
      text: 'Zâkir’de kullanım analizi ve reklam yoktur.',
    },
    device: {
      title: 'Cihazınızda',
      text: 'Eşitlemeyi açmadığınız sürece kayıtlarınız yalnızca bu cihazda ve aldığınız yedeklerde kalır.',
    },
    location: {
      title: 'Konumunuz',
      text: 'Zâkir, içinde bulunduğunuz namaz vaktini saat diliminize göre tahmin eder. “Konumumu kullan”ı açarsanız yaklaşık konumunuzu bir kez okur ve bu cihazda saklar. Konumunuz eşitlenmez ve yedeklere eklenmez.',
    },
    sync: {
      title: 'Eşitlemeyi açarsanız',
      text: 'Sunucumuz Apple’ın Zâkir için verdiği hesap kimliğini ve giriş anahtarını, bir cihaz kimliğini, tarih ve saatleriyle sayımlarınızı, sayaç adlarını, metinleriyle birlikte kendi zikir ve virdlerinizi, günlük ve uzun vadeli hedeflerinizi, favorilerinizi, dilinizi, gün ve takvim ayarlarınızı ve hatırlatmalarınızı saklar. Adınızı ve e-posta adresinizi saklamaz.',
    },
    deletion: {
      title: 'Verilerinizi silme',
      text: 'Ayarlar’daki “Tüm verilerimi sil”, kayıtlarınızı bu cihazdan ve eşitleme kullanıyorsanız sunucudan siler.',
    },
  },
  sources: {
    title: 'Metin kaynakları',
    selection: {
      title: 'Hangi zikirler yer alıyor?',
      text: 'Kur’an’dan metinler ve adı belirtilen bir âlimin makbul saydığı rivayetler; Kütüb-i Sitte dışındakiler de dâhil. Hısnü’l-Müslim’de bulunup Elbânî’nin kabul etmediği birkaç rivayette iki değerlendirme de gösterilir. Geleneksel metinler ayrıca belirtilir. Esmâ-i Hüsnâ’nın faziletini bildiren hadis sahihtir; isim listesi zayıf kabul edilmiştir.',
    },
    review: {
      title: 'Anlamlar ve faziletler',
      text: 'Zikirleri bir yapay zekâ modeli seçmiş; başlıklarını, okunuşlarını, anlamlarını ve faziletlerini belirtilen kaynaklardan yazmıştır. Her biri yine bir modelle rivayetiyle karşılaştırılmıştır. Bunlar bir âlim tarafından incelenmemiştir. Dinî hüküm için bir âlime danışın.',
    },
    hadith: {
      title: 'Hadisler',
      text: 'Arapça metinler ve değerlendirmelerin çoğu, HsnSaboor/hadith-api-toon aracılığıyla fawazahmed0/hadith-api kaynağından alınmıştır (Unlicense). Konular, sıralama ve bazı değerlendirmeler Saîd el-Kahtânî’nin Hısnü’l-Müslim’ine dayanır. Müslim için Abdülbâkî’nin numaralandırması kullanılır.',
    },
    quran: {
      title: 'Kur’an',
      text: 'Metin, Tanzil Projesi’nden değiştirilmeden alınmıştır (Simple 1.1, CC BY 3.0).',
    },
    position: {
      title: 'Saat dilimi konumları',
      text: 'Namaz vakitleri, saat diliminizdeki büyük şehirlerin merkezine göre tahmin edilir. Bu merkez GeoNames (geonames.org, CC BY 4.0) ve tz veri tabanından hesaplanmıştır.',
    },
    tanzilNotice: 'Tanzil telif bildirimi',
  },
  licences: {
    title: 'Yazı tipi ve yazılım lisansları',
    componentCount_one: '{{count}} bileşen',
    componentCount_other: '{{count}} bileşen',
  },
};
