import type { safety as english } from '../en/safety';
import type { Translation } from '../translation';

export const safety: Translation<typeof english> = {
  report: {
    title: {
      collector: 'Reportar coleccionista',
      chat: 'Reportar chat',
      message: 'Reportar mensaje',
      listing: 'Reportar anuncio',
      rating: 'Reportar calificación',
    },
    question: '¿Cuál es el problema?',
    reasons: {
      harassment: 'Acoso o amenazas',
      scam: 'Fraude o estampas falsas',
      offensive: 'Contenido ofensivo o sexual',
      'child-safety': 'Un menor puede estar en riesgo',
      spam: 'Spam',
      other: 'Otra cosa',
    },
    emergency: 'Si alguien está en peligro ahora, llama primero a emergencias.',
    note: '¿Qué pasó? (opcional)',
    tooLong: 'Usa hasta {{max}} caracteres.',
    block: 'Bloquear también a esta persona',
    effect: 'Moderación recibe una copia de lo que reportas. A esta persona no se le avisa.',
    effectWithChat:
      'Moderación recibe una copia de los mensajes recientes entre ustedes. A esta persona no se le avisa.',
    send: 'Enviar reporte',
    sent: 'Reporte enviado. Gracias.',
    sentAndBlocked: 'Enviaste el reporte y bloqueaste a esta persona.',
    leave: '¿Salir sin enviar el reporte?',
    discard: 'Descartar',
  },
  chatGone: {
    title: 'Este chat ya no está disponible',
    message: 'Si pasó algo malo en él, todavía puedes reportarlo.',
  },
  suspended: {
    message: 'Esta cuenta fue suspendida conforme a los términos de uso. Tus álbumes se conservan.',
    appeal: 'Cómo apelar',
  },
  legal: {
    terms: 'Términos de uso',
    privacy: 'Aviso de privacidad',
    consent: 'Al entrar aceptas los términos de uso.',
  },
};
