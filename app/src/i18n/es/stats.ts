import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  title: 'Estadísticas',
  locked: {
    title: 'Las estadísticas vienen con PRO',
    message:
      'Mira cuántos sobres te faltan, cuánto has ahorrado al cambiar y qué estampas escasean cerca de ti.',
    action: 'Ver PRO',
  },
  packets: {
    expected_one: 'sobre para llenarlo sin cambiar',
    expected_other: 'sobres para llenarlo sin cambiar',
    saved_one: 'sobre ahorrado al cambiar',
    saved_other: 'sobres ahorrados al cambiar',
    method_one:
      'Promedios con sobres de {{size}}, si todas salen igual de seguido. Tus intercambios te dieron {{count}} estampa nueva.',
    method_other:
      'Promedios con sobres de {{size}}, si todas salen igual de seguido. Tus intercambios te dieron {{count}} estampas nuevas.',
  },
  sections: 'Avance por sección',
  months: 'Intercambios por mes, últimos 12',
  partners: 'Con quién cambias más',
  noPartners: 'Completa un intercambio y esa persona aparecerá aquí.',
  trades_one: '{{count}} intercambio',
  trades_other: '{{count}} intercambios',
  scarce: {
    title: 'Las más escasas cerca',
    missing: 'Me faltan',
    spares: 'Mis repetidas',
    among_one: 'Entre {{count}} coleccionista a {{radiusKm}} km o menos.',
    among_other: 'Entre {{count}} coleccionistas a {{radiusKm}} km o menos.',
    counts: 'Ofrecen {{holders}} · buscan {{seekers}}',
    none: 'No tienes ninguna de estas.',
    nobody: 'Todavía nadie llena este álbum a {{radiusKm}} km o menos.',
    adultsOnly:
      'Esto consulta a otros coleccionistas, así que necesita la declaración de edad en Ajustes.',
  },
};
