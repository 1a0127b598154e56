/**
 * What a new server refuses: obscenities and slurs, in English and Mexican Spanish, that are nobody's
 * name and have no everyday meaning in the other language. Each is in its listed form.
 */
export const STARTER_WORDS: readonly string[] = `
  asshole*, bitch, bitches, bullshit, cunt, cunts, faggot*, *fuck*, nigga, niggas, nigger*, porn,
  shit, shitty, slut, sluts, whore, whores,
  chinga, chinga tu madre, *chingada*, chingado*, chingar, culera*, culero*, hijo de puta, kulero*,
  maricon, maricones, *mierda*, *pendeja*, *pendejo*, porno*, puta, puta madre, putas, puto, putos
`
  .trim()
  .split(/,\s+/);
