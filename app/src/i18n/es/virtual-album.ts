import type { virtualAlbum as english } from '../en/virtual-album';
import type { Translation } from '../translation';

export const virtualAlbum: Translation<typeof english> = {
  title: 'Álbum virtual',
  previous: 'Página anterior',
  next: 'Página siguiente',
  jump: 'Ir a un equipo',
  stuck: '{{owned}} de {{total}} estampas',
  group: 'Grupo {{group}}',
  withPhoto: 'con tu foto',
  retake: 'Volver a tomar la foto',
  scanIt: 'Escanear esta estampa',
  noPhotos: 'Tus fotos no cargaron, así que por ahora el libro muestra números.',
  pro: {
    title: 'Tu álbum, como un libro',
    message:
      'Hojéalo y ve cada estampa que escaneaste en su lugar. Tus fotos ya se están guardando.',
    action: 'Ver PRO',
  },
};
