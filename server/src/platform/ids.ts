import { customAlphabet } from 'nanoid';

/** 103 random bits. With digits and lower case alone, ids sort alike in SQL and in JavaScript. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
