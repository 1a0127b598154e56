import type { packets as english } from '../en/packets';
import type { Translation } from '../translation';

export const packets: Translation<typeof english> = {};
