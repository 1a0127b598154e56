import type { demo as english } from '../en/demo';
import type { Translation } from '../translation';

export const demo: Translation<typeof english> = {
  title: 'Prueba una cuenta de muestra',
  hint: 'Estos coleccionistas son inventados. Para ver los dos lados de un cambio, abre otra ventana y cambia de cuenta en su pestaña Perfil.',
  banner: 'Esta es una demo con coleccionistas de muestra. Cada ventana puede ser uno distinto.',
  switch: 'Cambiar de cuenta',
};
