import type {Translation} from '../translation';

export const reader: Translation<'reader', 'tr'> = {
  text: 'Metin',
  textOptions: 'Metin seçenekleri',
  smallerText: 'Yazıyı küçült',
  largerText: 'Yazıyı büyüt',
  parts: {
    arabic: 'Arapça',
    pronunciation: 'Okunuşu',
    meaning: 'Anlamı',
  },
  virtueAndSource: 'Fazileti ve kaynağı',
  source: 'Kaynağı',
  more: 'Diğer',
};
