import type { myData as english } from '../en/my-data';
import type { Translation } from '../translation';

export const myData: Translation<typeof english> = {
  title: 'Mis datos',
  export: {
    title: 'Guarda una copia',
    holds:
      'Un archivo ZIP con tu perfil, álbumes, chats, cambios, anuncios y fotos. Con muchas fotos pesa bastante, así que conviene usar wifi.',
    action: 'Descargar mis datos',
    running: 'Descargando…',
  },
  delete: {
    title: 'Darte de baja',
    removed:
      'Se eliminan tu perfil, álbumes, fotos y anuncios, también de este dispositivo. Los cambios pendientes se cancelan.',
    kept: 'Las personas con quienes hablaste conservan el texto de los chats y los cambios terminados, como “Usuario eliminado”. Las estrellas que diste se quedan, sin tus comentarios. Los reportes conservan sus pruebas.',
    subscription:
      'Eliminar la cuenta no cancela tu suscripción PRO. Cancélala antes, o la tienda te seguirá cobrando.',
    action: 'Eliminar cuenta',
    question: '¿Eliminar tu cuenta?',
    warning: 'La cuenta {{email}} y sus álbumes se eliminan al instante. No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    keep: 'Conservar mi cuenta',
    done: 'Tu cuenta se eliminó.',
  },
};
