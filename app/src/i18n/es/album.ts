import type { album as english } from '../en/album';
import type { Translation } from '../translation';

export const album: Translation<typeof english> = {};
