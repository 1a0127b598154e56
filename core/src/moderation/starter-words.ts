/**
 * What a new server refuses: obscenities and slurs, in English and Mexican Spanish, that are nobody's
 * name and have no everyday meaning in the other language. Each is in its listed form.
 */
export const STARTER_WORDS: readonly string[] = `
  asshole assholes bitch bitches cunt cunts faggot faggots fuck fucked fucker fuckers fucking
  motherfucker nigga niggas nigger niggers porn shit slut sluts whore whores
  chinga chingada chingado chingar culera culero culeros maricon maricones mierda pendeja pendejas
  pendejo pendejos porno puta putas puto putos
`
  .trim()
  .split(/\s+/);
