import type { Language } from '@sticker-trade/core/accounts/profile';
import type { Facts, LegalDocument } from './document';

const en = ({ operator, stores }: Facts): LegalDocument => ({
  title: 'Terms of use',
  summary: `Sticker Trade helps collectors keep track of an album and arrange swaps in person. It is run by ${operator} (“we”). By signing in you accept these terms.`,
  sections: [
    {
      id: 'who',
      heading: 'Who may use it',
      points: [
        'Matches, chats, alerts and the market are for people who are 18 or older, and for parents or guardians who run the account for a child. We take your word for it, and do not check anyone’s age or identity.',
        'Without that declaration you can use the album, scanning and lists, and you neither see other collectors nor are seen.',
        'Whoever can read your email can sign in as you. Never share a sign-in code.',
      ],
    },
    {
      id: 'trades',
      heading: 'Meeting and trading',
      points: [
        'Meet in a public place, by day, and never let a child go alone. Do not give out your home address.',
        'Swaps and sales are between you and the other person. We handle no money, inspect no stickers and guarantee no trade. Look before you pay, and never pay in advance.',
        'The badge beside a name means that the person has PRO and has completed many trades. It does not prove who they are.',
      ],
    },
    {
      id: 'conduct',
      heading: 'What we do not tolerate',
      points: [
        'Anything that sexualises, exploits or endangers a child. We take it down, suspend the account and may tell the authorities.',
        'Threats, harassment, hate, and sexual or violent content.',
        'Scams, fake or stolen stickers, false ratings, and passing for someone else.',
        'Spam, selling anything but stickers, and collecting or publishing other people’s details.',
      ],
    },
    {
      id: 'content',
      heading: 'What you post',
      points: [
        'Your words and photos stay yours. You let us store them and show them as the app requires. Post only what you have the right to post.',
        'We are not connected with any album publisher, league, club or player. Their names belong to them.',
      ],
    },
    {
      id: 'pro',
      heading: 'PRO',
      points: [
        stores &&
          'The App Store or Google Play charges the price shown before you buy, and renews it each period until you cancel there. Refunds follow that store’s rules. Deleting your account does not cancel a subscription, and neither does a suspension.',
        'When PRO ends you keep your albums and chats. Those past the free limits become read-only, and your listings are removed.',
      ],
    },
    {
      id: 'service',
      heading: 'The service',
      points: [
        'We offer the app as it is. Scans and checklists can be wrong, and the service can stop. As far as the law allows, we are not liable for what other people do. Your rights as a consumer stand.',
        'You can download your data or delete your account at any time, in Settings. When these terms change, this page shows the new ones.',
      ],
    },
    {
      id: 'suspension',
      heading: 'Reports and suspension',
      points: [
        'You can block anyone, and report any collector, chat, message, listing or rating. They are not told. If someone is in danger, call the emergency services first.',
        'We may remove what breaks these terms and suspend its author. A suspended account cannot sign in and is hidden from everyone. Its chats close and its open offers are cancelled. Its albums are kept.',
        'To appeal, or to ask for your data, write to us from the account’s email address. You can still delete the account, with the link at the foot of this page.',
      ],
    },
  ],
});

const es = ({ operator, stores }: Facts): LegalDocument => ({
  title: 'Términos de uso',
  summary: `Sticker Trade te ayuda a llevar tu álbum y a acordar cambios en persona. Lo opera ${operator} (“nosotros”). Al entrar aceptas estos términos.`,
  sections: [
    {
      id: 'who',
      heading: 'Quién puede usarlo',
      points: [
        'Los cambios, los chats, las alertas y el mercado son para personas de 18 años o más, y para madres, padres o tutores que manejan la cuenta de un menor. Confiamos en tu palabra: no comprobamos la edad ni la identidad de nadie.',
        'Sin esa declaración puedes usar el álbum, el escáner y las listas, y no ves a otros coleccionistas ni ellos a ti.',
        'Quien pueda leer tu correo puede entrar como tú. Nunca compartas un código de acceso.',
      ],
    },
    {
      id: 'trades',
      heading: 'Encuentros y cambios',
      points: [
        'Véanse en un lugar público, de día, y nunca dejes que un menor vaya solo. No des tu domicilio.',
        'Los cambios y las ventas son entre tú y la otra persona. No manejamos dinero, no revisamos estampas ni garantizamos ningún trato. Revisa antes de pagar y nunca pagues por adelantado.',
        'La insignia junto a un nombre indica que esa persona tiene PRO y ha completado muchos cambios. No prueba quién es.',
      ],
    },
    {
      id: 'conduct',
      heading: 'Lo que no toleramos',
      points: [
        'Todo lo que sexualice, explote o ponga en peligro a un menor. Lo retiramos, suspendemos la cuenta y podemos avisar a las autoridades.',
        'Amenazas, acoso, odio y contenido sexual o violento.',
        'Fraudes, estampas falsas o robadas, calificaciones falsas y hacerse pasar por otra persona.',
        'Spam, vender algo que no sean estampas y recopilar o publicar datos de otras personas.',
      ],
    },
    {
      id: 'content',
      heading: 'Lo que publicas',
      points: [
        'Tus textos y fotos siguen siendo tuyos. Nos permites guardarlos y mostrarlos como la app lo requiere. Publica solo lo que tengas derecho a publicar.',
        'No tenemos relación con ninguna editorial de álbumes, liga, club ni jugador. Sus nombres les pertenecen.',
      ],
    },
    {
      id: 'pro',
      heading: 'PRO',
      points: [
        stores &&
          'App Store o Google Play cobra el precio que ves antes de comprar, y lo renueva cada periodo hasta que canceles ahí. Los reembolsos siguen las reglas de esa tienda. Eliminar tu cuenta no cancela la suscripción, y una suspensión tampoco.',
        'Cuando PRO termina conservas tus álbumes y chats. Los que pasen de los límites gratuitos quedan en solo lectura, y tus anuncios se retiran.',
      ],
    },
    {
      id: 'service',
      heading: 'El servicio',
      points: [
        'Ofrecemos la app tal como está. Los escaneos y los catálogos pueden tener errores, y el servicio puede interrumpirse. Hasta donde la ley lo permite, no respondemos por lo que hagan otras personas. Conservas tus derechos como consumidor.',
        'Puedes descargar tus datos o eliminar tu cuenta cuando quieras, en Ajustes. Si estos términos cambian, esta página muestra los nuevos.',
      ],
    },
    {
      id: 'suspension',
      heading: 'Reportes y suspensión',
      points: [
        'Puedes bloquear a cualquier persona y reportar cualquier coleccionista, chat, mensaje, anuncio o calificación. No se le avisa. Si alguien está en peligro, llama primero a emergencias.',
        'Podemos retirar lo que incumpla estos términos y suspender a su autor. Una cuenta suspendida no puede entrar y nadie la ve. Sus chats se cierran y sus ofertas abiertas se cancelan. Sus álbumes se conservan.',
        'Para apelar o pedir tus datos, escríbenos desde el correo de la cuenta. Aún puedes eliminarla, con el enlace al pie de esta página.',
      ],
    },
  ],
});

export const TERMS: Record<Language, typeof en> = { en, es };
