export const EXPORT_FILE = { name: 'sticker-trade-data.zip', type: 'application/zip' } as const;
