export const virtualAlbum = {} as const;
