import type {Citation} from './citation';

// Search terms that the catalogue's texts lack. Every language's terms apply in
// every interface language, and none is displayed.

/** Customary names and subjects, by dhikr id. */
export const DHIKR_KEYWORDS: Record<string, string> = {
  subhanallah: 'tasbih tasbeeh',
  alhamdulillah: 'tahmid hamdele',
  'allahu-akbar': 'takbir takbeer tekbir',
  'la-ilaha-illallah': 'tahlil tehlil kalima tayyiba tawhid التهليل',
  'la-hawla-wa-la-quwwata': 'hawqala havkale الحوقلة',
  'tahlil-hundred': 'tehlil التهليل',
  'salawat-ibrahimiyya': 'salat ibrahimiyya durood ibrahim darood ibrahim',
  'al-ikhlas': 'المعوذات',
  'al-falaq-after-prayer': 'muawwidhatayn muavvizeteyn المعوذات المعوذتين',
  'an-nas-after-prayer': 'muawwidhatayn muavvizeteyn المعوذات المعوذتين',
  'last-two-verses-of-al-baqara': 'baqarah bakara suresi ءامن الرسول',
  'allahumma-innaka-afuww': 'laylat al-qadr',
  hasbunallah: 'الحسبلة',
  'refuge-from-pain':
    'sickness illness healing shifa hastalık şifa المرض الشفاء',
  'on-waking': 'wake up',
  'leaving-home': 'house البيت',
  'forgetting-bismillah-before-eating': 'food الطعام الأكل',
  'after-eating': 'food meal sofra الأكل',
  'setting-out-on-a-journey': 'travel safar sefer',
  'entering-the-toilet': 'bathroom restroom الحمام',
  'leaving-the-toilet': 'bathroom restroom الحمام',
  'entering-the-mosque': 'masjid mescit',
  'leaving-the-mosque': 'masjid mescit',
  'after-wudu': 'ablution',
  'after-the-adhan': 'azan athan',
  'breaking-the-fast': 'iftar fasting ramadan oruç ramazan الصيام رمضان',
};

export const SOURCE_KEYWORDS: Partial<Record<Citation['collection'], string>> =
  {
    quran: 'Qur’an Kur’an القرآن',
    bukhari: 'Bukhari Buhârî البخاري',
    muslim: 'Muslim مسلم',
    abudawud: 'Abu Dawud Ebû Dâvûd أبو داود',
    tirmidhi: 'Tirmidhi Tirmizî الترمذي',
    nasai: 'Nasa’i Nesâî النسائي',
    ibnmajah: 'Ibn Majah İbn Mâce ابن ماجه',
  };

/** Words that a query can add to any subject, as in "dua for sleep". */
export const STOP_WORDS = `dua duas dhikr dhikrs adhkar azkar for the when
  duası duaları zikir zikri zikirleri için دعاء أدعية ذكر أذكار عند`;
