import type { matches as english } from '../en/matches';
import type { Translation } from '../translation';

export const matches: Translation<typeof english> = {
  title: 'Cambios',
  radius: 'Radio de búsqueda',
  radiusValue: '{{km}} km',
  order: { label: 'Orden', swap: 'Mejor cambio', score: 'Más estampas' },
  planner: 'Planear cambios',
  alerts: 'Alertas',
  youGet: 'Recibes',
  theyGet: 'Das',
  counts: 'Recibes {{theyHave}}, das {{theyNeed}}',
  activity: {
    today: 'Entró hoy',
    'this-week': 'Entró esta semana',
    'this-month': 'Entró este mes',
    away: 'Más de un mes sin entrar',
  },
  filters: {
    title: 'Filtros',
    titleOn: 'Filtros ({{count}})',
    minRating: 'Calificación mínima',
    anyRating: 'Todas',
    verifiedOnly: 'Solo verificados',
    sellersOnly: 'Solo quienes venden',
    clear: 'Quitar filtros',
  },
  empty: {
    title: 'Aún no hay con quién cambiar a {{km}} km',
    message: 'Marca tus repetidas y comparte tu lista para que se sumen tus amigos.',
    filtered: 'Nadie cerca cumple con estos filtros.',
    share: 'Compartir mi lista',
    widen: 'Buscar hasta {{km}} km',
  },
  collector: {
    title: 'Coleccionista',
    theyHave: 'Tiene las que te faltan',
    theyNeed: 'Le faltan tus repetidas',
    noneForYou: 'No te falta ninguna de sus repetidas.',
    noneForThem: 'Ya tiene todas tus repetidas.',
    noSharedAlbum: 'Por ahora no están llenando el mismo álbum.',
    reputation: 'Reputación',
    start: 'Iniciar cambio',
    gone: 'Esta persona ya no está disponible',
    toMatches: 'Ver con quién cambiar',
  },
};
