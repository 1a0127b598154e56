import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  photo: 'Foto',
  add: 'Agregar una foto',
  camera: 'Tomar una foto',
  gallery: 'Elegir de la galería',
  cameraDenied:
    'La cámara está desactivada para esta app. Elige una foto de tu galería o permite la cámara en los ajustes de tu teléfono.',
  unreadable: 'No pudimos abrir eso como foto. Prueba con un JPEG, PNG o WebP.',
  preparing: 'Preparando tu foto…',
  sending: 'Enviando foto',
  sendingShare: 'Enviando foto… {{percent}}%',
  notSent: 'La foto no se envió',
  kept: 'Está guardada en este dispositivo.',
  discard: 'Descartar',
};
