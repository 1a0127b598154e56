export interface Team {
  /** The code that the stickers print, which is also the team's section in National Teams. */
  code: string;
  /** `A` to `L`. */
  group: string;
  flag: string;
  /** For decoration only: neither is chosen to carry text. */
  colours: readonly [main: string, second: string];
  names: { en: string; es: string; pt: string };
  /** Other ways in which people write the name. */
  otherNames: readonly string[];
}

type Row = [
  code: string,
  flag: string,
  main: string,
  second: string,
  en: string,
  es: string,
  pt: string,
  ...otherNames: string[],
];

// prettier-ignore
const ROWS: Row[] = [
  ['MEX', '🇲🇽', '#006847', '#CE1126', 'Mexico', 'México', 'México'],
  ['RSA', '🇿🇦', '#007A4D', '#FFB612', 'South Africa', 'Sudáfrica', 'África do Sul'],
  ['KOR', '🇰🇷', '#CD2E3A', '#0047A0', 'South Korea', 'Corea del Sur', 'Coreia do Sul', 'Korea Republic', 'Korea', 'Corea', 'Coreia', 'República de Corea'],
  ['CZE', '🇨🇿', '#D7141A', '#11457E', 'Czechia', 'Chequia', 'Tchéquia', 'Czech Republic', 'República Checa', 'República Tcheca'],
  ['CAN', '🇨🇦', '#D52B1E', '#FFFFFF', 'Canada', 'Canadá', 'Canadá'],
  ['BIH', '🇧🇦', '#002395', '#FECB00', 'Bosnia and Herzegovina', 'Bosnia y Herzegovina', 'Bósnia e Herzegovina', 'Bosnia', 'Bosnia-Herzegovina'],
  ['QAT', '🇶🇦', '#8A1538', '#FFFFFF', 'Qatar', 'Catar', 'Catar'],
  ['SUI', '🇨🇭', '#DA291C', '#FFFFFF', 'Switzerland', 'Suiza', 'Suíça'],
  ['BRA', '🇧🇷', '#009739', '#FEDD00', 'Brazil', 'Brasil', 'Brasil'],
  ['MAR', '🇲🇦', '#C1272D', '#006233', 'Morocco', 'Marruecos', 'Marrocos'],
  ['HAI', '🇭🇹', '#00209F', '#D21034', 'Haiti', 'Haití', 'Haiti'],
  ['SCO', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '#005EB8', '#FFFFFF', 'Scotland', 'Escocia', 'Escócia'],
  ['USA', '🇺🇸', '#0A3161', '#B31942', 'United States', 'Estados Unidos', 'Estados Unidos', 'EEUU', 'EUA'],
  ['PAR', '🇵🇾', '#D52B1E', '#0038A8', 'Paraguay', 'Paraguay', 'Paraguai'],
  ['AUS', '🇦🇺', '#00843D', '#FFCD00', 'Australia', 'Australia', 'Austrália'],
  ['TUR', '🇹🇷', '#E30A17', '#FFFFFF', 'Türkiye', 'Turquía', 'Turquia', 'Turkey'],
  ['GER', '🇩🇪', '#000000', '#FFCC00', 'Germany', 'Alemania', 'Alemanha'],
  ['CUW', '🇨🇼', '#002B7F', '#F9E814', 'Curaçao', 'Curazao', 'Curaçao', 'Curaçau'],
  ['CIV', '🇨🇮', '#F77F00', '#009E60', 'Ivory Coast', 'Costa de Marfil', 'Costa do Marfim', "Côte d'Ivoire"],
  ['ECU', '🇪🇨', '#FFD100', '#0072CE', 'Ecuador', 'Ecuador', 'Equador'],
  ['NED', '🇳🇱', '#F36C21', '#21468B', 'Netherlands', 'Países Bajos', 'Países Baixos', 'Holland', 'Holanda'],
  ['JPN', '🇯🇵', '#BC002D', '#FFFFFF', 'Japan', 'Japón', 'Japão'],
  ['SWE', '🇸🇪', '#006AA7', '#FECC02', 'Sweden', 'Suecia', 'Suécia'],
  ['TUN', '🇹🇳', '#E70013', '#FFFFFF', 'Tunisia', 'Túnez', 'Tunísia'],
  ['BEL', '🇧🇪', '#C8102E', '#FDDA24', 'Belgium', 'Bélgica', 'Bélgica'],
  ['EGY', '🇪🇬', '#CE1126', '#000000', 'Egypt', 'Egipto', 'Egito'],
  ['IRN', '🇮🇷', '#239F40', '#DA0000', 'Iran', 'Irán', 'Irã', 'IR Iran', 'Irão'],
  ['NZL', '🇳🇿', '#012169', '#FFFFFF', 'New Zealand', 'Nueva Zelanda', 'Nova Zelândia'],
  ['ESP', '🇪🇸', '#AA151B', '#F1BF00', 'Spain', 'España', 'Espanha'],
  ['CPV', '🇨🇻', '#003893', '#CF2027', 'Cape Verde', 'Cabo Verde', 'Cabo Verde'],
  ['KSA', '🇸🇦', '#006C35', '#FFFFFF', 'Saudi Arabia', 'Arabia Saudita', 'Arábia Saudita', 'Arabia Saudí', 'Arabia'],
  ['URU', '🇺🇾', '#5CBFEB', '#FFFFFF', 'Uruguay', 'Uruguay', 'Uruguai'],
  ['FRA', '🇫🇷', '#002654', '#ED2939', 'France', 'Francia', 'França'],
  ['SEN', '🇸🇳', '#00853F', '#FDEF42', 'Senegal', 'Senegal', 'Senegal'],
  ['IRQ', '🇮🇶', '#007A3D', '#CE1126', 'Iraq', 'Irak', 'Iraque'],
  ['NOR', '🇳🇴', '#BA0C2F', '#00205B', 'Norway', 'Noruega', 'Noruega'],
  ['ARG', '🇦🇷', '#74ACDF', '#FFFFFF', 'Argentina', 'Argentina', 'Argentina'],
  ['ALG', '🇩🇿', '#006633', '#FFFFFF', 'Algeria', 'Argelia', 'Argélia'],
  ['AUT', '🇦🇹', '#C8102E', '#FFFFFF', 'Austria', 'Austria', 'Áustria'],
  ['JOR', '🇯🇴', '#CE1126', '#007A3D', 'Jordan', 'Jordania', 'Jordânia'],
  ['POR', '🇵🇹', '#DA291C', '#046A38', 'Portugal', 'Portugal', 'Portugal'],
  ['COD', '🇨🇩', '#007FFF', '#F7D618', 'DR Congo', 'RD del Congo', 'RD do Congo', 'Congo DR', 'RD Congo', 'Congo', 'República Democrática del Congo', 'República Democrática do Congo'],
  ['UZB', '🇺🇿', '#0099B5', '#1EB53A', 'Uzbekistan', 'Uzbekistán', 'Uzbequistão'],
  ['COL', '🇨🇴', '#FCD116', '#003893', 'Colombia', 'Colombia', 'Colômbia'],
  ['ENG', '🏴󠁧󠁢󠁥󠁮󠁧󠁿', '#CE1124', '#FFFFFF', 'England', 'Inglaterra', 'Inglaterra'],
  ['CRO', '🇭🇷', '#ED1C24', '#171796', 'Croatia', 'Croacia', 'Croácia'],
  ['GHA', '🇬🇭', '#006B3F', '#FCD116', 'Ghana', 'Ghana', 'Gana'],
  ['PAN', '🇵🇦', '#DA121A', '#072357', 'Panama', 'Panamá', 'Panamá'],
];

const TEAMS_PER_GROUP = 4;

/** The 48 teams of the 2026 World Cup, in album order. */
export const TEAMS: readonly Team[] = ROWS.map(
  ([code, flag, main, second, en, es, pt, ...otherNames], index) => ({
    code,
    group: 'ABCDEFGHIJKL'.charAt(Math.floor(index / TEAMS_PER_GROUP)),
    flag,
    colours: [main, second],
    names: { en, es, pt },
    otherNames,
  }),
);

const BY_CODE = new Map(TEAMS.map((team) => [team.code, team]));

export function teamByCode(code: string): Team | undefined {
  return BY_CODE.get(code);
}
