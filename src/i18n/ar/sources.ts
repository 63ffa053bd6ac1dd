import type {Translation} from '../translation';

export const sources: Translation<'sources', 'ar'> = {
  meaning: 'المعنى',
  virtue: 'الفضل',
  gradedBy: 'حكم الألباني',
  collections: {
    quran: 'القرآن الكريم',
    bukhari: 'البخاري',
    muslim: 'مسلم',
    abudawud: 'أبو داود',
    tirmidhi: 'الترمذي',
    nasai: 'النسائي',
    ibnmajah: 'ابن ماجه',
  },
  grades: {sahih: 'صحيح', hasan: 'حسن', hasanIsnad: 'حسن الإسناد'},
};
