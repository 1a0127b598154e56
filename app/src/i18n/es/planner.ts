import type { planner as english } from '../en/planner';
import type { Translation } from '../translation';

export const planner: Translation<typeof english> = {
  title: 'Plan de cambios',
  headline_one: 'Reúnete con este coleccionista y consigue {{stickers}}',
  headline_other: 'Reúnete con estos {{count}} coleccionistas y consigue {{stickers}}',
  stickers_one: '{{count}} estampa nueva',
  stickers_other: '{{count}} estampas nuevas',
  partners: 'Personas por ver',
  upTo_one: '{{count}} persona',
  upTo_other: 'Hasta {{count}} personas',
  note: 'Cada cambio es de una por una. Ninguna repetida se usa dos veces, y lo prometido o apartado queda fuera.',

  receive: 'Recibes {{count}}',
  give: 'Das {{count}}',
  show: 'Estampas',
  hide: 'Ocultar',
  offer: 'Hacer esta oferta',
  empty: {
    title: 'Todavía no hay cambios que planear',
    message:
      'Nadie a {{km}} km o menos tiene una estampa que te falte y además necesita una de tus repetidas.',
    action: 'Compartir mi lista',
  },
};
