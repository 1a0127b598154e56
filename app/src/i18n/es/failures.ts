import type { failures as english } from '../en/failures';
import type { Translation } from '../translation';

export const failures: Translation<typeof english> = {
  // Any request
  invalid: 'Hay un dato que no es válido. Revísalo e intenta de nuevo.',
  unauthenticated: 'Tu sesión terminó. Inicia sesión otra vez.',
  'plan-limit': 'Para eso necesitas PRO.',
  'adult-required': 'Los cambios son para adultos o para cuentas que maneja mamá, papá o un tutor.',
  'local-only': 'Este servidor solo responde en la computadora donde corre.',
  'not-found': 'Eso ya no está disponible.',
  'profile-required': 'Primero elige tu nombre y tu zona.',
  'too-large': 'Es demasiado grande. El límite es {{max}}.',
  'idempotency-key-reused': 'Eso ya se envió con otros datos. Intenta de nuevo.',
  'rate-limit': 'Son demasiados por ahora. Intenta de nuevo en {{minutes}} min.',
  internal: 'Algo falló de nuestro lado. Intenta de nuevo.',
  unavailable: 'El servidor no puede responder ahora. Intenta en un momento.',
  'storage-full': 'El servidor se quedó sin espacio y no se guardó. Intenta más tarde.',

  // Accounts
  'wrong-code': 'El código es incorrecto o ya venció. Revísalo o pide uno nuevo.',
  'passkey-refused': 'No se aceptó esa llave de acceso. Usa tu correo.',
  suspended: 'Esta cuenta está suspendida.',
  'mail-failed': 'No pudimos enviar el correo. Intenta en un momento.',

  // Inventory
  'album-put-aside': 'Este álbum está guardado. Primero vuelve a activarlo.',

  // Matches and the planner

  // Chats and offers
  'chat-closed': 'Este chat está cerrado. Reábrelo primero.',
  'too-many-sockets': 'Hay demasiados chats abiertos en tus dispositivos. Cierra una ventana.',
  'request-full': 'Espera una respuesta antes de enviar más.',
  'offer-pending': 'Tu última oferta sigue sin respuesta. Retírala para enviar otra.',
  'offer-stale': 'Esa oferta ya cambió. En el chat puedes ver cómo va.',
  'stickers-short': 'Algunas de esas estampas ya no están disponibles.',
  'already-rated': 'Ya calificaste este cambio.',

  // Photos and scans
  'scan-closed': 'Ese escaneo ya se confirmó o ya terminó. Revisa tu álbum.',
  'image-unsupported': 'Ese archivo no es una foto JPEG, PNG o WebP.',
  'image-damaged': 'Esa foto está dañada o incompleta. Tómala de nuevo.',
  'scan-failed': 'No pudimos leer esa foto. No se te descontó ningún escaneo.',
  busy: 'El escáner está ocupado. Intenta en un momento; no se te descontó ningún escaneo.',

  // Lists

  // Marketplace
  'no-spare-to-sell': 'Solo puedes vender una estampa que tengas repetida.',
  'already-listed': 'Ya tienes esa estampa a la venta.',
  'listing-closed': 'Ese anuncio ya no está activo.',

  // Billing and alerts
  'purchase-unavailable': 'En este servidor no se vende PRO.',
  'push-refused':
    'Este dispositivo no recibe notificaciones push. Verás las alertas con la app abierta.',

  // Safety
  'refused-word': 'Aquí no se permite “{{word}}”. Quita esa palabra.',
};
