import type { virtualAlbum as english } from '../en/virtual-album';
import type { Translation } from '../translation';

export const virtualAlbum: Translation<typeof english> = {};
