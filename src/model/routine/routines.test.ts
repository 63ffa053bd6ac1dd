import {findOccasion} from '../collection/catalogue';
import {isDisputed} from '../collection/dhikr';
import {
  AFTER_PRAYER_ROUTINE_IDS,
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
} from './routines';

// Stored tallies refer to these numbers, so a number never changes its dhikr.
const EXPECTED_STEPS = {
  'post-prayer': [
    '0 subhanallah ×33',
    '1 alhamdulillah ×33',
    '2 allahu-akbar ×34',
  ],
  'post-prayer-full': [
    '0 astaghfirullah ×3',
    '1 allahumma-antas-salam ×1',
    '2 la-mania-lima-atayta ×1',
    '3 la-nabudu-illa-iyyah ×1',
    '4 subhanallah ×33',
    '5 alhamdulillah ×33',
    '6 allahu-akbar ×33',
    '7 tahlil-hundred ×1',
    '8 al-ikhlas ×1',
    '9 al-falaq-after-prayer ×1',
    '10 an-nas-after-prayer ×1',
    '14 ayat-al-kursi ×1',
    '15 tahlil-ten-morning-evening ×10',
    '16 tahlil-ten-morning-evening ×10',
    '13 ilman-nafia ×1',
    '11 allahumma-ainni-ala-dhikrika ×1',
    '12 refuge-from-cowardice ×1',
  ],
  'post-prayer-tesbihat': [
    '0 astaghfirullah ×3',
    '1 allahumma-antas-salam-ya-dhal-jalal ×1',
    '2 ala-rasulina-salawat ×1',
    '3 salli-ala-sayyidina-muhammad ×1',
    '4 tasbih-before-ayat-al-kursi ×1',
    '5 ayat-al-kursi ×1',
    '6 subhanallah ×33',
    '7 alhamdulillah ×33',
    '8 allahu-akbar ×33',
    '9 tahlil-hundred ×1',
    '10 subhana-rabbiyal-aliyyil-alal-wahhab ×1',
  ],
  waking: [
    '0 on-waking ×1',
    '1 waking-at-night ×1',
    '2 alhamdulillah-afani-fi-jasadi ×1',
    '3 closing-verses-of-al-imran ×1',
  ],
  morning: [
    '15 ayat-al-kursi ×1',
    '0 al-ikhlas ×3',
    '1 al-falaq-after-prayer ×3',
    '2 an-nas-after-prayer ×3',
    '3 asbahna-wa-asbahal-mulku-lillah ×1',
    '4 allahumma-bika-asbahna ×1',
    '5 sayyid-al-istighfar ×1',
    '16 asbahtu-ushhiduka ×4',
    '17 ma-asbaha-bi-min-nimah ×1',
    '6 allahumma-afini-fi-badani ×3',
    '7 refuge-from-disbelief-and-poverty ×3',
    '18 hasbiyallahu-la-ilaha-illa-huwa ×7',
    '8 al-afwa-wal-afiya ×1',
    '9 alimal-ghaybi-wash-shahada ×1',
    '10 bismillahilladhi-la-yadurru ×3',
    '19 raditu-billahi-nabiyya ×3',
    '20 ya-hayyu-ya-qayyum-aslih-li ×1',
    '21 asbahna-fathahu-wa-nasrahu ×1',
    '22 asbahna-ala-fitratil-islam ×1',
    '13 subhanallahi-wa-bihamdihi ×100',
    '23 tahlil-ten-morning-evening ×10',
    '14 tahlil-hundred ×100',
    '12 juwayriya-dhikr ×3',
    '24 ilman-nafia ×1',
    '25 astaghfirullah-wa-atubu-ilayh ×100',
    '26 salawat-short ×10',
    '11 tahlil-hundred ×1',
  ],
  evening: [
    '15 ayat-al-kursi ×1',
    '0 al-ikhlas ×3',
    '1 al-falaq-after-prayer ×3',
    '2 an-nas-after-prayer ×3',
    '3 amsayna-wa-amsal-mulku-lillah ×1',
    '4 allahumma-bika-amsayna ×1',
    '5 sayyid-al-istighfar ×1',
    '16 amsaytu-ushhiduka ×4',
    '17 ma-amsa-bi-min-nimah ×1',
    '6 allahumma-afini-fi-badani ×3',
    '7 refuge-from-disbelief-and-poverty ×3',
    '18 hasbiyallahu-la-ilaha-illa-huwa ×7',
    '8 al-afwa-wal-afiya ×1',
    '9 alimal-ghaybi-wash-shahada ×1',
    '10 bismillahilladhi-la-yadurru ×3',
    '19 raditu-billahi-nabiyya ×3',
    '20 ya-hayyu-ya-qayyum-aslih-li ×1',
    '21 amsayna-fathaha-wa-nasraha ×1',
    '22 amsayna-ala-fitratil-islam ×1',
    '13 subhanallahi-wa-bihamdihi ×100',
    '23 tahlil-ten-morning-evening ×10',
    '12 audhu-bikalimatillah ×3',
    '24 salawat-short ×10',
    '11 tahlil-hundred ×1',
    '14 last-two-verses-of-al-baqara ×1',
  ],
  sleep: [
    '0 al-ikhlas ×3',
    '1 al-falaq-after-prayer ×3',
    '2 an-nas-after-prayer ×3',
    '3 ayat-al-kursi ×1',
    '4 last-two-verses-of-al-baqara ×1',
    '5 bismika-rabbi-wadatu-janbi ×1',
    '6 allahumma-khalaqta-nafsi ×1',
    '7 allahumma-qini-adhabaka ×1',
    '8 bismika-allahumma-amutu ×1',
    '9 subhanallah ×33',
    '10 alhamdulillah ×33',
    '11 allahu-akbar ×34',
    '12 allahumma-rabbas-samawat ×1',
    '13 alhamdulillah-atamana-wa-awana ×1',
    '14 alimal-ghaybi-wash-shahada ×1',
    '16 as-sajda-before-sleep ×1',
    '17 al-mulk ×1',
    '15 allahumma-aslamtu-nafsi ×1',
  ],
};
const LONG_SURAH_IDS = ['as-sajda-before-sleep', 'al-mulk-before-sleep'];

describe.each([...AFTER_PRAYER_ROUTINE_IDS, ...DAILY_ROUTINE_IDS])(
  '%s',
  routineId => {
    const {steps} = getBuiltInRoutine(routineId);
    const entries = steps.map(step => findOccasion(step.occasionId));

    it('keeps its order and its step numbers', () => {
      expect(
        steps.map(step => `${step.number} ${step.dhikrId} ×${step.target}`),
      ).toEqual(EXPECTED_STEPS[routineId]);
    });

    it('uses each step number once', () => {
      expect(new Set(steps.map(step => step.number)).size).toBe(steps.length);
    });

    it('takes each target from the narration', () => {
      expect(steps.map(step => step.target)).toEqual(
        entries.map(({occasion}) => occasion.repeatCount ?? 1),
      );
    });

    it('makes exactly the disputed steps and the long surahs optional', () => {
      expect(steps.map(step => step.isOptional ?? false)).toEqual(
        entries.map(
          ({occasion}) =>
            isDisputed(occasion) || LONG_SURAH_IDS.includes(occasion.id),
        ),
      );
    });
  },
);

it('names all three phrases in the virtue of the full form’s tasbih steps', () => {
  const virtues = getBuiltInRoutine('post-prayer-full')
    .steps.filter(step => step.target === 33)
    .map(step => findOccasion(step.occasionId).occasion.virtues.en);

  expect(virtues).toEqual(
    Array(3).fill(
      expect.stringContaining('Subhanallah, Alhamdulillah and Allahu akbar 33'),
    ),
  );
});
