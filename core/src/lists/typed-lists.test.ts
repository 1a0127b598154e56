import { describe, expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../catalogs/starters';
import { readList } from './read-list';
import { brief, catalogOf, NUMBERED } from './test-catalogs';

// prettier-ignore
const CODED = [
  ['Figurinhas App - Lista\nEua Méx Can 26\nFaltantes\nBRA 🇧🇷: 8\n\nRepetidas\nCOD 🇨🇩: 3 (×2), 7\nBaixe o app', '-BRA8 COD3+2 COD7+1'],
  ['tengo estás repetidas por si están interesados\n*Somos 26* · pg. 0\n00 (x1)\n*Copa 2026* · pg. 1\nFWC2 (x3)\n🇲🇽 *MEX* · pg. 8-9\nMEX2 (x1)\n*Historia de la Copa* · pg. 106-109\nFWC9 (x2)', '00+1 FWC2+3 FWC9+2 MEX2+1'],
  ['Busco: JAP 3; SWI 4 / holanda 5, EE.UU. 6.', '-SUI4 -USA6 -NED5 -JPN3'],
  ["need Côte d'Ivoire 2 and 3, Bosnia and Herzegovina 4", '-BIH4 -CIV2 -CIV3'],
  ['Preciso:\nÁfrica do Sul 1 e 2\nCoreia do Sul: 3 a 5\nTenho pra troca\nAlemanha 7 (2x)', '-RSA1 -RSA2 -KOR3 -KOR4 -KOR5 GER7+2'],
  ['Me faltan\nGrupo A\nMEX\n1, 2\n3\nGrupo E\nGER 4,,5,', '-MEX1 -MEX2 -MEX3 -GER4 -GER5'],
  ['faltan mex 1-5-9, arg 2 - 3', '-MEX1 -MEX5 -MEX9 -ARG2 -ARG3'],
  ['faltan MEX-01, MEX-03, ARG1-ARG3, BRA 1 - COL 2', '-MEX1 -MEX3 -BRA1 -ARG1 -ARG2 -ARG3 -COL2'],
  ['Me faltan el 3 y el 8 de México y la 5 de Brasil', '-MEX3 -MEX8 -BRA5'],
  ['Faltan de México del 1 al 3', '-MEX1 -MEX2 -MEX3'],
  ['Faltan\n🇲🇽 1, 2\n🇮🇹 3\n🇦🇷 4', '-MEX1 -MEX2 -ARG4 ?🇮🇹3'],
  ['Faltan\nMEX 1\nItalia:\n2, 3', '-MEX1 ?2,3'],
  ['Faltan\nMEX 1\nCoca-Cola 2, 3\nARG 1, ITA 2, 3', '-MEX1 -ARG1 ?Coca-Cola2,3 ?ITA2 ?3'],
  ['México: faltan 1, 2; repetidas 3\nBrasil\nFaltan: 4\nRepetidas: 5', '-MEX1 -MEX2 -BRA4 MEX3+1 BRA5+1'],
  ['Me faltan 2 estampas\nMEX 1, 2\nRepetidas: 1\nARG 4\nTotal: 3', '-MEX1 -MEX2 ARG4+1'],
  ['2 faltantes:\nMEX (2): 1, 2\n1 repetida\nARG (14/20) 4', '-MEX1 -MEX2 ARG4+1'],
  ['MEX 3, 4 me faltan\nARG 5 repetida', '-MEX3 -MEX4 ARG5+1'],
  ['No tengo MEX 1\nRepetidas que tengo: MEX 2', '-MEX1 MEX2+1'],
  ['Faltan\nMEX 1\nTengo que salir a las 5, nos vemos el 15 de junio\nARG 2', '-MEX1 -ARG2'],
  ['Repetidas\nMEX 1\n5 pesos c/u o R$ 2,50\n+52 33 1234 5678\n(11) 91234-5678\n10am\ncambio 2x1', 'MEX1+1'],
  ['Repetidas\nMEX 1\nlas vendo por 5', 'MEX1+1 ?lasvendopor5'],
  ['13/6/26, 10:42 a. m. - Persona 2: repes\n[10:43, 13/6/2026] +52 33 0000 0000: POR 7', 'POR7+1'],
  ['Swaps\n2x MEX 5, ARG 17 Messi (3), BRA 1 +2, COL 3², ESP 4 x 2', 'MEX5+2 BRA1+2 ESP4+2 ARG17+3 COL3+2'],
  ['Repetidas\n*MEX:* 1 *2, 3 *4\n*ARG* 5', 'MEX1+2 MEX3+4 ARG5+1'],
  ['Faltan\n1. MEX 3\n2) ARG 4\n- BRA #5\n• FWC 00-2', '-00 -FWC1 -FWC2 -MEX3 -BRA5 -ARG4'],
  ['Repetidas MEX 1\nRepetidas MEX 1', 'MEX1+1'],
  ['FIFA World Cup 2026\nMissing 6\nARG 1', '-ARG1'],
  ['México 2026\nMe faltan 2\nARG 1, 2\n13/6/26', '-ARG1 -ARG2'],
  ['Total faltantes: 1\nARG 1\nTotal repetidas: 1\nARG 2', '-ARG1 ARG2+1'],
  ['Hola, me faltan las siguientes\nMEX 1\nRepes MEX 5+2 6 7 8 9', '-MEX1 MEX5+2 MEX6+1 MEX7+1 MEX8+1 MEX9+1'],
  ['❌ FALTANTES (2)\n⭐ Especiales: 3\n🇧🇷 Brasil (1)\nBRA 4\n\n🔁 REPETIDAS — 3 figurinhas\n🇫🇷 FRA - 10 (x3)', '-FWC3 -BRA4 FRA10+3'],
  ['Tengo MEX 1, 2\nRepetidas MEX 2', '=MEX1 MEX2+1'],
  ['Faltan MEX 1, 18-22, 9-4\nRepetidas ARG 1, 2 x500', '-MEX1 ARG1+1 ?18-22 ?9-4 ?2x500'],
  ['Faltantes y repetidas\nMEX 1', '?MEX1'],
  ['Mi álbum\n\nEquipo;Número;Cantidad\nMéxico;1;0\nARG;17;3\n;;\nFWC;0;1\nITA;1;1\n-;-;-\nTotal;;5', '-MEX1 =00 ARG17+2 ?ITA,1,1'],
  ['Code\tOwned\tSpares\nMEX 1\tno\t\nMEX 2\tYES\t2\nMEX 3\tx\tmany', '-MEX1 MEX2+2 ?MEX3,x,many'],
  ['País,Faltan,Repetidas\nMEX,"1, 2",3\nARG,,4 (2)', '-MEX1 -MEX2 MEX3+1 ARG4+2'],
];

// prettier-ignore
const PLAIN = [
  ['Champions League 2025/26\nMe faltan 3:\n4 38 119\nRepes: 12-13', '-4 -38 -119 12+1 13+1'],
  ['Faltam 2 — 598/600 (99%)\n7, 9', '-7 -9'],
  ['Me faltan: 45\nRepetidas: 7', '-45 7+1'],
  ['Needs\nBarcelona: 12, 13\nMEX 3\n14\n601\nTel 33 1234 5678', '-12 -13 -14 ?MEX3 ?601'],
  ['Faltan 119 407 600', '-119 -407 -600'],
  ['Need the following\n12. Goalkeeper\n45 Real Madrid', '-12 -45'],
  ['sticker,copies\n007,2\n8,0', '-8 7+1'],
];

describe('lists as people type them', () => {
  it.each(CODED)('reads %j in an album of teams', (text, expected) => {
    expect(brief(text, NATIONAL_TEAMS)).toBe(expected);
  });

  it.each(PLAIN)('reads %j in an album of plain numbers', (text, expected) => {
    expect(brief(text, NUMBERED)).toBe(expected);
  });

  it("reads an operator's own kinds of number", () => {
    const catalog = catalogOf(['1', '2', '14', '14bis', 'C1', 'C2', 'X2', 'LE-STAR']);
    expect(brief('Faltan 14BIS, c1, 2, le-star\nRepetidas X2, 1 x2', catalog)).toBe(
      '-14bis -LE-STAR -2 -C1 1+2 X2+1',
    );
  });

  it('reads a whole team', () => {
    expect(readList('Faltan\nMEX: todas', NATIONAL_TEAMS).amounts.size).toBe(20);
  });
});
