import type { packets as english } from '../en/packets';
import type { Translation } from '../translation';

export const packets: Translation<typeof english> = {
  intro: 'Marca el código del reverso de cada estampa para saber en qué montón va.',
  promptCode: 'Toca la primera letra del código',
  promptNumber: 'Escribe el número',
  keypad: 'Teclado',
  add: 'Agregar',
  delete: 'Borrar',
  new: '¡Nueva!',
  duplicate: 'Repetida',
  spares_one: '{{count}} de sobra',
  spares_other: '{{count}} de sobra',
  full: '{{number}} ya tiene 99 repetidas',
  tally: {
    new_one: 'nueva',
    new_other: 'nuevas',
    duplicate_one: 'repetida',
    duplicate_other: 'repetidas',
  },
};
