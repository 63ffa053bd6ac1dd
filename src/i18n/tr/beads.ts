import type {Translation} from '../translation';

export const beads: Translation<'beads', 'tr'> = {
  title: 'Tesbihten ekle',
  add: {
    mode: 'Ekleme',
    hint: 'Bu sayaca ve bugüne eklenir.',
    submit: 'Ekle',
  },
  remove: {
    mode: 'Düzeltme',
    hint: 'Bu sayaçta bugün çekilenden en fazla {{value}} düşebilirsiniz.',
    submit: 'Düş',
  },
};
