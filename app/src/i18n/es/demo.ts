import type { demo as english } from '../en/demo';
import type { Translation } from '../translation';

export const demo: Translation<typeof english> = {};
