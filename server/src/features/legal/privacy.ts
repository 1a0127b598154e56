import { html } from 'hono/html';
import type { Language } from '@sticker-trade/core/accounts/profile';
import { KEPT_DAYS } from '@sticker-trade/core/limits/retention';
import { EVIDENCE_MESSAGES } from '@sticker-trade/core/moderation/report';
import type { Facts, LegalDocument } from './document';

const en = ({ operator, stores }: Facts): LegalDocument => ({
  title: 'Privacy notice',
  summary: `${operator} (“we”) is responsible for your data, and uses it only to run Sticker Trade and keep it safe. The app never reads your device’s location and shows no advertising, and we do not sell your data.`,
  sections: [
    {
      id: 'stored',
      heading: 'What we store',
      points: [
        'To sign you in: your email address, the public half of your passkeys, and the kind of each signed-in device with when it was last used.',
        'To find swaps: your display name, the zone that you chose, your age declaration, your settings and your albums.',
        'To arrange them: your messages, offers, trades, ratings, listings and alerts, your plan, and an address for notifications if you allow them.',
        'The photos that you scan, send or list, without their metadata, which can hold a position. Scans are read on your device or on our own server.',
        `To keep people safe: blocks and reports. A report copies what was reported, or up to ${EVIDENCE_MESSAGES} messages between the two people, with their photos.`,
        'To limit sign-in attempts: a scrambled form of your IP address, for about two hours at most.',
        'Your device keeps your sign-in and a copy of your albums, so that they work offline. There are no tracking cookies.',
      ],
    },
    {
      id: 'seen',
      heading: 'Who sees what',
      points: [
        'Once you make the age declaration, other collectors see your name, zone, rough distance, ratings, numbers of trades and partners, badge, how recently you were active, your listings and which stickers you could swap with them. They never see your email address.',
        'A chat and its photos are shown only to its two members, and your scans only to you. Chats are not encrypted end to end: we can read what is stored, and do so to deal with reports or when the law requires it.',
        'Anyone who has your share link sees your name and that album’s list, until you revoke it.',
        'A block hides two accounts from each other.',
      ],
    },
    {
      id: 'providers',
      heading: 'Who works for us',
      points: [
        'Our hosting providers store the data. Our mail provider gets your address, your sign-in codes and notices of unread requests and offers, which you can turn off.',
        'If you allow notifications, they pass through Expo and Apple or Google, with the sender’s name and the start of a message. In a browser they pass, encrypted, through its maker.',
        'The phone apps read text in photos with Google’s ML Kit. It keeps the photo on the device, and sends Google figures about the device and its own performance.',
        stores &&
          'Apple or Google takes payments for PRO, and RevenueCat, which gets your account’s id and your purchases, tells us of them. We never see your card.',
      ],
    },
    {
      id: 'kept',
      heading: 'For how long',
      points: [
        `A scan’s whole photo, and any upload that nothing uses: ${KEPT_DAYS.unusedPhotos} days. The picture of each sticker that you confirm stays in your album.`,
        `A scan’s results: ${KEPT_DAYS.scans} days. Alerts: ${KEPT_DAYS.alerts} days.`,
        `A report and its evidence: until ${KEPT_DAYS.reports} days after we resolve it, even if either account is deleted.`,
        'Everything else: until you delete your account. Our backups hold it until they are replaced.',
      ],
    },
    {
      id: 'rights',
      heading: 'Your choices',
      points: [
        'In Settings you can correct your name and zone, turn off alerts and emails, hide yourself by withdrawing the age declaration, and download your data and photos.',
        html`You can delete your account there or
          <a href="/delete-account?lang=en">without the app</a>. Your partners keep the text of your
          chats and your finished trades, under “Deleted user”. The stars that you gave stay,
          without your comments.`,
        'For any other request to see, correct, delete or object to the use of your data, or a child’s, write to us. You can also complain to your data protection authority. When this notice changes, this page shows the new one.',
      ],
    },
  ],
});

const es = ({ operator, stores }: Facts): LegalDocument => ({
  title: 'Aviso de privacidad',
  summary: `${operator} (“nosotros”) es responsable de tus datos, y los usa solo para que Sticker Trade funcione y sea seguro. La app nunca lee la ubicación de tu dispositivo ni muestra publicidad, y no vendemos tus datos.`,
  sections: [
    {
      id: 'stored',
      heading: 'Qué guardamos',
      points: [
        'Para que entres: tu correo, la parte pública de tus llaves de acceso y el tipo de cada dispositivo con sesión, con su último uso.',
        'Para encontrar cambios: tu nombre visible, la zona que elegiste, tu declaración de edad, tus ajustes y tus álbumes.',
        'Para acordarlos: tus mensajes, ofertas, cambios, calificaciones, anuncios y alertas, tu plan y, si las permites, una dirección para notificaciones.',
        'Las fotos que escaneas, envías o anuncias, sin sus metadatos, que pueden traer una ubicación. Los escaneos se leen en tu dispositivo o en nuestro propio servidor.',
        `Para cuidar a las personas: bloqueos y reportes. Un reporte copia lo reportado, o hasta ${EVIDENCE_MESSAGES} mensajes entre las dos personas, con sus fotos.`,
        'Para limitar los intentos de entrar: una huella de tu dirección IP, por unas dos horas como máximo.',
        'Tu dispositivo guarda tu sesión y una copia de tus álbumes, para que funcionen sin conexión. No hay cookies de rastreo.',
      ],
    },
    {
      id: 'seen',
      heading: 'Quién ve qué',
      points: [
        'Cuando haces la declaración de edad, otros coleccionistas ven tu nombre, zona, distancia aproximada, calificaciones, cuántos cambios hiciste y con cuántas personas, tu insignia, qué tan reciente es tu actividad, tus anuncios y qué estampas podrían cambiar contigo. Nunca ven tu correo.',
        'Un chat y sus fotos se muestran solo a sus dos miembros, y tus escaneos solo a ti. Los chats no tienen cifrado de extremo a extremo: podemos leer lo guardado, y lo hacemos para atender reportes o cuando la ley lo exige.',
        'Quien tenga tu enlace para compartir ve tu nombre y la lista de ese álbum, hasta que lo desactives.',
        'Con un bloqueo, las dos cuentas dejan de verse.',
      ],
    },
    {
      id: 'providers',
      heading: 'Quién trabaja para nosotros',
      points: [
        'Nuestros proveedores de alojamiento guardan los datos. El de correo recibe tu dirección, tus códigos de acceso y los avisos de solicitudes y ofertas sin leer, que puedes desactivar.',
        'Si permites las notificaciones, pasan por Expo y por Apple o Google, con el nombre de quien escribe y el inicio del mensaje. En un navegador pasan, cifradas, por su fabricante.',
        'Las apps de teléfono leen el texto de las fotos con ML Kit, de Google. La foto no sale del dispositivo por esa vía, pero Google recibe cifras del dispositivo y del rendimiento de ML Kit.',
        stores &&
          'Apple o Google cobra PRO, y nos avisa RevenueCat, que recibe el identificador de tu cuenta y tus compras. Nunca vemos tu tarjeta.',
      ],
    },
    {
      id: 'kept',
      heading: 'Por cuánto tiempo',
      points: [
        `La foto completa de un escaneo, y cualquier foto subida que no se use: ${KEPT_DAYS.unusedPhotos} días. La imagen de cada estampa que confirmas se queda en tu álbum.`,
        `Los resultados de un escaneo: ${KEPT_DAYS.scans} días. Las alertas: ${KEPT_DAYS.alerts} días.`,
        `Un reporte y sus pruebas: hasta ${KEPT_DAYS.reports} días después de resolverlo, aunque se elimine cualquiera de las dos cuentas.`,
        'Todo lo demás: hasta que elimines tu cuenta. Nuestros respaldos lo conservan hasta que se reemplazan.',
      ],
    },
    {
      id: 'rights',
      heading: 'Tus opciones',
      points: [
        'En Ajustes puedes corregir tu nombre y tu zona, desactivar alertas y correos, ocultarte retirando la declaración de edad y descargar tus datos y fotos.',
        html`Puedes eliminar tu cuenta ahí o <a href="/delete-account?lang=es">sin la app</a>. Las
          personas con quienes hablaste conservan el texto de los chats y los cambios terminados,
          como “Usuario eliminado”. Las estrellas que diste se quedan, sin tus comentarios.`,
        'Para cualquier otra solicitud de acceso, rectificación, cancelación u oposición (derechos ARCO) sobre tus datos o los de un menor, escríbenos. También puedes acudir a tu autoridad de protección de datos. Si este aviso cambia, esta página muestra el nuevo.',
      ],
    },
  ],
});

export const PRIVACY: Record<Language, typeof en> = { en, es };
