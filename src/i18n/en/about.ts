export const about = {
  version: 'Version {{version}}',
  linkFailed:
    'The link could not be opened. Visit {{address}} in your browser.',
  privacy: {
    title: 'Privacy',
    policy: 'Privacy policy',
    tracking: {
      title: 'No tracking',
      text: 'Dhakir has no analytics and no advertising.',
    },
    device: {
      title: 'On your device',
      text: 'Your records stay on this device, and in any backups you make, unless you turn on sync.',
    },
    location: {
      title: 'Your location',
      text: 'Dhakir estimates the current prayer from your time zone. If you turn on “Use my location”, it reads your approximate location once and keeps it on this device. It is never synced or put in a backup.',
    },
    sync: {
      title: 'If you turn on sync',
      text: 'Our server stores the account identifier and sign-in token that Apple issues for Dhakir, a device identifier, your counts with their dates and times, counter names, your own dhikrs and routines with their texts, daily and long-term goals, favourites, language, day and calendar settings, and reminders. It stores no name or email address.',
    },
    deletion: {
      title: 'Deleting your data',
      text: '“Delete all my data” in Settings removes your records from this device and, if you use sync, from the server.',
    },
  },
  sources: {
    title: 'Text sources',
    selection: {
      title: 'Which dhikrs are included',
      text: 'Texts from the Qur’an, and narrations that a named scholar graded sound, also outside the six books. A few from Hisn al-Muslim that al-Albani rejects show both grades. Customary formulas are marked as such. The virtue of the 99 Names is sahih; their list is graded weak.',
    },
    review: {
      title: 'Translations and virtues',
      text: 'An AI model selected the dhikrs and wrote their titles, transliterations, meanings and virtues from the cited sources, and a second pass by a model checked each against its narration. No scholar has reviewed them. For a ruling, ask a scholar.',
    },
    hadith: {
      title: 'Hadith',
      text: 'The Arabic text and most grades come from fawazahmed0/hadith-api, through HsnSaboor/hadith-api-toon (Unlicense). Hisn al-Muslim, by Sa’id al-Qahtani, supplied the occasions, their order and some grades. Muslim is cited in Abd al-Baqi’s numbering.',
    },
    quran: {
      title: 'Qur’an',
      text: 'The text is from the Tanzil Project, unchanged (Simple 1.1, CC BY 3.0).',
    },
    position: {
      title: 'Time zone positions',
      text: 'Prayer times are estimated from the centre of your time zone’s larger cities, calculated from GeoNames (geonames.org, CC BY 4.0) and the tz database.',
    },
    tanzilNotice: 'Tanzil copyright notice',
  },
  licences: {
    title: 'Font and software licences',
    componentCount_one: '{{count}} component',
    componentCount_other: '{{count}} components',
  },
} as const;
