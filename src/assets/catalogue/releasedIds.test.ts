import {CATALOGUE} from '../../model/collection/catalogue';

// Users' data stores these ids. Append to the lists; never rename or remove.
const DHIKR_IDS = [
  'subhanallah',
  'alhamdulillah',
  'allahu-akbar',
  'la-ilaha-illallah',
  'la-hawla-wa-la-quwwata',
  'two-light-words',
  'subhanallahi-wa-bihamdihi',
  'tahlil-hundred',
  'juwayriya-dhikr',
  'four-beloved-words',
  'subhanallahil-azim-wa-bihamdihi',
  'raditu-billahi-rabba',
  'ya-muqallibal-qulub',
  'rabbana-atina',
  'al-ikhlas',
  'astaghfirullah',
  'astaghfirullah-wa-atubu-ilayh',
  'sayyid-al-istighfar',
  'rabbighfir-li-wa-tub-alayya',
  'astaghfirullah-al-hayy-al-qayyum',
  'allahumma-inni-zalamtu-nafsi',
  'allahumma-innaka-afuww',
  'subhanallahi-wa-bihamdihi-astaghfirullah',
  'kaffarat-al-majlis',
  'salawat-ibrahimiyya',
  'salawat-short',
  'salawat-wives-and-offspring',
  'salawat-servant-and-messenger',
  'allahumma-antas-salam',
  'la-mania-lima-atayta',
  'la-nabudu-illa-iyyah',
  'allahumma-ainni-ala-dhikrika',
  'refuge-from-cowardice',
  'ilman-nafia',
  'subhanal-malikil-quddus',
  'al-falaq-after-prayer',
  'an-nas-after-prayer',
  'bismillahilladhi-la-yadurru',
  'allahumma-bika-asbahna',
  'allahumma-bika-amsayna',
  'asbahna-wa-asbahal-mulku-lillah',
  'amsayna-wa-amsal-mulku-lillah',
  'al-afwa-wal-afiya',
  'alimal-ghaybi-wash-shahada',
  'allahumma-afini-fi-badani',
  'refuge-from-disbelief-and-poverty',
  'audhu-bikalimatillah',
  'bismika-allahumma-amutu',
  'bismika-rabbi-wadatu-janbi',
  'allahumma-aslamtu-nafsi',
  'allahumma-qini-adhabaka',
  'allahumma-khalaqta-nafsi',
  'allahumma-rabbas-samawat',
  'alhamdulillah-atamana-wa-awana',
  'ayat-al-kursi',
  'last-two-verses-of-al-baqara',
  'dua-al-karb',
  'dua-of-yunus',
  'refuge-from-anxiety-and-grief',
  'hasbunallah',
  'allahu-allahu-rabbi',
  'allahumma-rahmataka-arju',
  'ya-hayyu-ya-qayyum',
  'inna-lillahi-allahumma-jurni',
  'allahumma-kfini-bihalalika',
  'refuge-from-pain',
  'on-waking',
  'leaving-home',
  'forgetting-bismillah-before-eating',
  'after-eating',
  'setting-out-on-a-journey',
  'entering-the-toilet',
  'leaving-the-toilet',
  'entering-the-mosque',
  'leaving-the-mosque',
  'after-wudu',
  'after-the-adhan',
  'breaking-the-fast',
];

const FURTHER_OCCASION_IDS = [
  'subhanallah-after-prayer',
  'subhanallah-before-sleep',
  'alhamdulillah-after-prayer',
  'alhamdulillah-before-sleep',
  'allahu-akbar-after-prayer',
  'allahu-akbar-before-sleep',
  'subhanallahi-wa-bihamdihi-morning-evening',
  'tahlil-completing-hundred',
  'tahlil-morning-evening',
  'al-ikhlas-after-prayer',
  'al-ikhlas-morning-evening',
  'al-ikhlas-before-sleep',
  'astaghfirullah-after-prayer',
  'al-falaq-morning-evening',
  'al-falaq-before-sleep',
  'an-nas-morning-evening',
  'an-nas-before-sleep',
];

describe('released catalogue ids', () => {
  it('keeps every dhikr id', () => {
    const dhikrIds = CATALOGUE.map(dhikr => dhikr.id);

    expect(new Set(dhikrIds)).toEqual(new Set(DHIKR_IDS));
  });

  it('keeps every further occasion id', () => {
    const occasionIds = CATALOGUE.flatMap(dhikr =>
      dhikr.furtherOccasions.map(occasion => occasion.id),
    );

    expect(new Set(occasionIds)).toEqual(new Set(FURTHER_OCCASION_IDS));
  });
});
