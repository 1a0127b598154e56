import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: 'Alertas',
  unread: 'Nueva',
  emptyTitle: 'Aún no hay alertas',
  emptyMessage:
    'Te avisamos cuando a alguien a {{km}} km o menos le salga una repetida que te falta.',
  seeMatches: 'Ver con quién cambiar',
  capped: 'Ya recibiste la alerta cercana gratis de este mes. Con PRO no hay límite.',
  seePro: 'Ver PRO',
  off: 'Las alertas cercanas están apagadas.',
  turnOn: 'Activar',
  permission: {
    undetermined:
      'Permite las notificaciones para enterarte al momento de estampas, mensajes y ofertas.',
    allow: 'Permitir',
    denied:
      'Las notificaciones están bloqueadas. Permítelas en los ajustes de esta app o de este sitio.',
    openSettings: 'Abrir ajustes',
    unsupported:
      'Este navegador no muestra notificaciones. En iPhone, agrega la app a tu pantalla de inicio.',
  },
  settings: {
    nearby: 'Alertas cercanas',
    nearbyHint: 'Cuando a alguien le sale una repetida que te falta',
    radius: 'Radio de las alertas',
    km: '{{km}} km',
    mail: 'Avisarme por correo',
    mailHint: 'Un correo por solicitud u oferta sin leer, si no recibes push en ningún dispositivo',
  },
  holders: {
    title: 'Quién la tiene',
    emptyTitle: 'Nadie cerca la tiene ahora',
    emptyMessage: 'Quizá ya la cambiaron. Cerca de ti puede haber otras que te faltan.',
    count_one: '{{count}} cambio',
    count_other: '{{count}} cambios',
  },
};
