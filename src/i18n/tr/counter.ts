import type {Translation} from '../translation';

export const counter: Translation<'counter', 'tr'> = {
  freeDhikr: 'Serbest zikir',
  unknownDhikr: 'Diğer zikir',
  count: 'Say',
  tapHint: 'Saymak için ekrana dokunun',
  round: '{{value}}. tur',
  undo: 'Geri al',
  undoneOnDay: 'Başka bir günden geri alındı: {{day}}',
  scrollDown: 'Metni aşağı kaydır',
  scrollToStart: 'Metnin başına dön',
  target: 'Tur hedefi',
  haptics: 'Titreşim',
  reset: 'Sıfırla',
  counters: 'Sayaçlar',
  menu: 'Diğer seçenekler',
  finish: 'Bitir',
  finishCaption: 'Sayımı bitirir ve geçmişinizde saklar.',
  finishConfirmation: {
    title: 'Sayaç bitirilsin mi?',
    message:
      '“{{label}}” sayaçlarınızdan kaldırılacak. Çektiğiniz zikirler geçmişinizde kalır.',
    confirm: 'Bitir ve kaldır',
  },
  rename: {
    title: 'Adını değiştir',
    hint: 'Sayısı ve geçmişi korunur.',
  },
  targetSheet: {
    title: 'Tur hedefi',
    label: 'Bir turdaki sayı',
    hint: 'Tur hedefi olmadan saymak için boş bırakın.',
  },
  resetDialog: {
    title: 'Sayaç sıfırlansın mı?',
    message:
      'Sayaçtaki {{value}} sıfırlanır. Bugünkü toplamınız {{total}} olarak kalır, geçmişiniz değişmez.',
  },
  named: {
    title: 'Sayaçlarım',
    add: 'Yeni sayaç',
    label: 'Ad',
    placeholder: 'Örn. Salavat',
    hint: 'Her sayaç kaldığı yerden devam eder.',
    start: 'Saymaya başla',
  },
  eyesClosed: {
    title: 'Gözler kapalı',
    caption: 'Ekran kararır, sayımı titreşimle veya sesle izlersiniz.',
    exitHint: 'Çıkmak için burayı basılı tutun',
    exit: 'Gözler kapalı modundan çık',
  },
};
