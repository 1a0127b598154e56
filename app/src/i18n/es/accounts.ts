import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  adult: {
    box: 'Tengo 18 años o más, o soy la madre, el padre o el tutor que maneja esta cuenta',
    title: 'Para cambiar hace falta un adulto',
    why: 'Los cambios, los chats, las alertas y el mercado te ponen en contacto con gente que quizá no conoces. Mientras no marques esta casilla, no los ves ni te ven. Tu álbum, el escáner y las listas funcionan igual.',
  },
};
