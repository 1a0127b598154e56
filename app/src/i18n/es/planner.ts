import type { planner as english } from '../en/planner';
import type { Translation } from '../translation';

export const planner: Translation<typeof english> = {
  title: 'Plan de cambios',
  headline_one: 'Ve a este coleccionista y consigue {{stickers}}',
  headline_other: 'Ve a estos {{count}} coleccionistas y consigue {{stickers}}',
  stickers_one: '{{count}} estampa nueva',
  stickers_other: '{{count}} estampas nuevas',
  partners: 'Personas por ver',
  upTo_one: 'Ver a {{count}} persona',
  upTo_other: 'Ver hasta a {{count}} personas',
  note: 'Cada cambio es de una por una. Ninguna repetida se usa dos veces, y lo prometido o apartado queda fuera.',
  
  receive: 'Recibes {{count}}', give: 'Das {{count}}',
  show: 'Estampas', hide: 'Ocultar',
  offer: 'Hacer esta oferta',
  empty: {
    title: 'Todavía no hay cambios que planear',
    message:
      'Nadie a {{km}} km o menos tiene una estampa que te falte y además necesita una de tus repetidas.',
    action: 'Compartir mi lista',
  },
};
