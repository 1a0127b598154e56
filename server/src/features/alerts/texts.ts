import type { Language } from '@sticker-trade/core/accounts/profile';
import type { ChatAlertType } from '@sticker-trade/core/alerts/alert';

interface Texts {
  nearbyTitle: (sticker: string, more: number) => string;
  nearbyBody: (name: string, km: number, more: number) => string;
  chatTitle: Record<ChatAlertType, (name: string) => string>;
  /** Stands in for a message that has no text. */
  chatBody: Record<ChatAlertType, string>;
  mail: (summary: string, chatUrl: string, optOutUrl: string) => string;
  optOut: { title: string; question: string; button: string; done: string };
}

/** Everything the server says to a collector about alerts, in their own language. */
export const TEXTS: Record<Language, Texts> = {
  en: {
    nearbyTitle: (sticker, more) =>
      more > 0 ? `${sticker} and ${more} more are nearby` : `${sticker} is nearby`,
    nearbyBody: (name, km, more) =>
      `${name} (≤ ${km} km) has ${more > 0 ? `${more + 1} new duplicates` : 'a new duplicate'} that you are missing.`,
    chatTitle: {
      request: (name) => `${name} wants to trade`,
      message: (name) => name,
      photo: (name) => name,
      offer: (name) => `${name} sent you an offer`,
      accepted: (name) => `${name} accepted your offer`,
      declined: (name) => `${name} declined your offer`,
      cancelled: (name) => `${name} cancelled your trade`,
      reserved: (name) => `${name} reserved your trade`,
      marked: (name) => `${name} marked your trade complete`,
      completed: (name) => `Your trade with ${name} is complete`,
    },
    chatBody: {
      request: 'Open the chat to answer.',
      message: 'New message',
      photo: 'Sent you a photo.',
      offer: 'See what you give and what you get.',
      accepted: 'Agree on where and when to meet.',
      declined: 'Your stickers stay as they are.',
      cancelled: 'Check the chat before you go to meet.',
      reserved: 'Open the chat to see the meet time.',
      marked: 'Mark it too, and both albums are updated.',
      completed: 'Your album is updated. How did it go?',
    },
    mail: (summary, chatUrl, optOutUrl) =>
      `${summary}.\n\nAnswer here:\n${chatUrl}\n\nTo stop these emails:\n${optOutUrl}\n`,
    optOut: {
      title: 'Emails',
      question: 'Stop emails about unread requests and offers?',
      button: 'Stop these emails',
      done: 'Done. You can turn these emails on again in Settings.',
    },
  },
  es: {
    nearbyTitle: (sticker, more) =>
      more > 0 ? `${sticker} y ${more} más están cerca` : `${sticker} está cerca`,
    nearbyBody: (name, km, more) =>
      `${name} (≤ ${km} km) tiene ${more > 0 ? `${more + 1} repetidas nuevas que te faltan` : 'una repetida nueva que te falta'}.`,
    chatTitle: {
      request: (name) => `${name} quiere intercambiar`,
      message: (name) => name,
      photo: (name) => name,
      offer: (name) => `${name} te mandó una oferta`,
      accepted: (name) => `${name} aceptó tu oferta`,
      declined: (name) => `${name} rechazó tu oferta`,
      cancelled: (name) => `${name} canceló el cambio`,
      reserved: (name) => `${name} apartó el cambio`,
      marked: (name) => `${name} marcó el cambio como hecho`,
      completed: (name) => `Tu cambio con ${name} está hecho`,
    },
    chatBody: {
      request: 'Abre el chat para responder.',
      message: 'Mensaje nuevo',
      photo: 'Te mandó una foto.',
      offer: 'Mira qué das y qué recibes.',
      accepted: 'Pónganse de acuerdo en dónde y cuándo verse.',
      declined: 'Tus estampas se quedan igual.',
      cancelled: 'Revisa el chat antes de ir a la cita.',
      reserved: 'Abre el chat para ver la hora de la cita.',
      marked: 'Márcalo tú también y se actualizan los dos álbumes.',
      completed: 'Tu álbum ya se actualizó. ¿Qué tal te fue?',
    },
    mail: (summary, chatUrl, optOutUrl) =>
      `${summary}.\n\nResponde aquí:\n${chatUrl}\n\nPara dejar de recibir estos correos:\n${optOutUrl}\n`,
    optOut: {
      title: 'Correos',
      question: '¿Dejar de recibir correos sobre solicitudes y ofertas sin leer?',
      button: 'Dejar de recibirlos',
      done: 'Listo. Puedes volver a activar estos correos en Ajustes.',
    },
  },
};
