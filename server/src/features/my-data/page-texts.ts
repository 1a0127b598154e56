import type { Language } from '@sticker-trade/core/accounts/profile';
import { CODE_DIGITS } from '@sticker-trade/core/accounts/sign-in';

const en = {
  title: 'Delete your account',
  intro: "You don't need the app. We mail you a code, to be sure that the account is yours.",
  facts: [
    'Your profile, email, passkeys, albums, scans, listings, photos and the ratings you received are deleted at once. This cannot be undone.',
    'Your partners keep the text of your chats and your finished trades, under “Deleted user”. The stars you gave stay, without your comments. Reports keep their evidence.',
    'A subscription is not cancelled. Cancel it in the App Store or Google Play.',
  ],
  keepCopy: 'Download your data first',
  email: 'Email',
  sendCode: 'Email me a code',
  sent: {
    mail: (email: string): string => `We sent a code to ${email}. Look in your spam folder too.`,
    terminal: (email: string): string =>
      `This server sends no mail. The code for ${email} is printed in the terminal where it runs.`,
  },
  code: `${CODE_DIGITS}-digit code`,
  confirm: 'Delete my account for good',
  again: 'Ask for a new code',
  badEmail: 'Type an address like name@example.com',
  wrongCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mailFailed: "We couldn't send the email. Try again in a moment.",
  tooMany: (minutes: number): string => `That's too many for now. Try again in ${minutes} min.`,
  deleted:
    'Your account is deleted. To clear what your own devices saved, remove the app from them.',
  'no-account': 'No account has that email, so there was nothing to delete.',
};

const es: typeof en = {
  title: 'Eliminar tu cuenta',
  intro:
    'No necesitas la app. Te enviamos un código por correo para confirmar que la cuenta es tuya.',
  facts: [
    'Tu perfil, correo, llaves de acceso, álbumes, escaneos, anuncios, fotos y las calificaciones que recibiste se eliminan al instante. No se puede deshacer.',
    'Las personas con quienes hablaste conservan el texto de los chats y los cambios terminados, como “Usuario eliminado”. Las estrellas que diste se quedan, sin tus comentarios. Los reportes conservan sus pruebas.',
    'Tu suscripción no se cancela. Cancélala en App Store o Google Play.',
  ],
  keepCopy: 'Descarga antes tus datos',
  email: 'Correo',
  sendCode: 'Enviarme un código',
  sent: {
    mail: (email) => `Enviamos un código a ${email}. Revisa también el correo no deseado.`,
    terminal: (email) =>
      `Este servidor no envía correos. El código para ${email} aparece en la terminal donde se ejecuta.`,
  },
  code: `Código de ${CODE_DIGITS} dígitos`,
  confirm: 'Eliminar mi cuenta para siempre',
  again: 'Pedir otro código',
  badEmail: 'Escribe un correo como nombre@example.com',
  wrongCode: 'El código es incorrecto o ya venció. Revísalo o pide otro.',
  mailFailed: 'No pudimos enviar el correo. Intenta de nuevo en un momento.',
  tooMany: (minutes) => `Son demasiados por ahora. Intenta de nuevo en ${minutes} min.`,
  deleted:
    'Tu cuenta se eliminó. Para borrar lo que guardaron tus dispositivos, quita la app de ellos.',
  'no-account': 'Ninguna cuenta tiene ese correo, así que no había nada que eliminar.',
};

export const PAGE_TEXTS: Record<Language, typeof en> = { en, es };
