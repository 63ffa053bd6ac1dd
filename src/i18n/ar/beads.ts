import type {Translation} from '../translation';

export const beads: Translation<'beads', 'ar'> = {
  title: 'إضافة من المسبحة',
  add: {
    mode: 'إضافة عدد',
    hint: 'يُضاف إلى هذا العدّاد وإلى مجموع اليوم.',
    submit: 'إضافة',
  },
  remove: {
    mode: 'تصحيح خطأ',
    hint: 'يمكنك إنقاص ما عددته اليوم بهذا العدّاد، حتى {{value}}.',
    submit: 'إنقاص',
  },
};
