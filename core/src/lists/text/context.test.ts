import { describe, expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../../catalogs/starters';
import { brief, NUMBERED } from '../test-catalogs';

// prettier-ignore
const CASES = {
  "talk of the reader's lists never becomes the writer's": [
    ['Swaps\nENG 1, 2 let me know what you need', 'ENG1+1 ENG2+1'],
    ['Swaps\nENG 1\nLet me know what you need\nSCO 3', 'ENG1+1 ?SCO3'],
    ['Repetidas\nAvísenme si les falta alguna\nMEX 1', 'MEX1+1'],
    ['Repetidas\nMEX 1, 2 díganme cuáles les faltan', 'MEX1+1 MEX2+1'],
    ['Me faltan\nSi alguien las tiene repetidas me avisa\nMEX 1', '-MEX1'],
    ['Faltam\nQuem tiver repetida me chama\nBRA 1', '-BRA1'],
    ['Te falta la MEX 3?', '?TefaltalaMEX3?'],
    ['Te paso mis repetidas\nMEX 1', 'MEX1+1'],
    ['Si alguien quiere tengo repetidas MEX 1', 'MEX1+1'],
    ['Sending you my swaps\nENG 1', 'ENG1+1'],
  ],
  'a heading at the end of a line overturns no other in silence': [
    ['Faltan\nMEX 1, 2 y tengo repetidas\nARG 3', '-MEX1 -MEX2 ARG3+1'],
    ['Faltan\nMEX 1, 2. Repetidas\nARG 3', '-MEX1 -MEX2 ARG3+1'],
    ['Repetidas\nMEX 1, 2, tengo 15 en total', 'MEX1+1 MEX2+1'],
    ['Faltan\nMEX 1 (cambio)\nARG 3', '-ARG3 ?MEX1(cambio)'],
    ['Needs\nENG 1 happy to swap', '?ENG1happytoswap'],
    ['Needs: ENG 1 - loads of swaps\nSCO 4', '-ENG1 ?SCO4'],
    ['MEX1,falta\nMEX2,repetida\nMEX3;tengo', '-MEX1 =MEX3 MEX2+1'],
    ['MEX1,falta,0\nMEX2,repetida,3', '?MEX1,falta,0 ?MEX2,repetida,3'],
  ],
  'an emoji that stands for a heading or a section is asked about': [
    ['Me faltan\nMEX 1\n🔁\nARG 3', '-MEX1 ?ARG3'],
    ['Me faltan\nMEX 1\n🥤 3, 4', '-MEX1 ?🥤3,4'],
    ['🔁 *Repetidas*\n🔁 MEX1 (x2)\n❌ Faltantes\n❌ ARG1', '-ARG1 MEX1+2'],
  ],
  'a republic is no heading': [
    ['Me faltan\nRep. Dem. del Congo 2\nRep. Tcheca 3\nMEX 4', '-MEX4 -CZE3 -COD2'],
    ['Need Czech Rep. 5, Rep of Korea 6, Bosnia & Herzegovina 1', '-KOR6 -CZE5 -BIH1'],
    ['Faltan\nMEX 1\nRep. BRA 2', '-MEX1 BRA2+1'],
  ],
  'other numbers do not become stickers': [
    ['Repetidas\nMEX 3\n(11) 9 1234-5678\n11 9 1234 5678\nText me on 07700 900 123', 'MEX3+1'],
    ['Faltan\nMEX 3\n13/06\n11.30\n6 de la tarde\n5 varos cada una\nGrupo 2\nCAN 3', '-MEX3 -CAN3'],
    ['Missing\nMEX1\nDuplicates (4 total, 2 unique)\nARG1 (x3)', '-MEX1 ARG1+3'],
    ['Missing\nMEX1, MEX2 and 15 more', '-MEX1 -MEX2 ?15more'],
    ['Repetidas\nMEX 1, 2 y 3 sobres cerrados', 'MEX1+1 MEX2+1'],
    ['Me faltan MEX 1, 2 doy 3 por 1', '-MEX1 -MEX2'],
    ['Faltan\n3) BRA 5\n4.- COL 6', '-BRA5 -COL6'],
    ['Me faltan\nMéxico\n1\nRepetidas: 12\nARG 3', '-MEX1 ARG3+1 ?Repetidas:12'],
    ['Needs: 4, 38\n2nd class post', '-4 -38 ?2ndclasspost', NUMBERED],
    ['Faltan 4, 5\nLas compro a 10\n10 por 20 pesos', '-4 -5', NUMBERED],
    ['Faltan\n1-100: 4, 38\nHoja 5: 119', '-4 -38 -119', NUMBERED],
    ['Faltan 4a, 38', '-38 ?4a', NUMBERED],
  ],
  "a team's tally or pages are not its stickers": [
    ['Missing\nBrazil – 1 missing: BRA5\nColombia 19/20 COL4\nMexico · 2 · MEX5, MEX6', '-MEX5 -MEX6 -BRA5 -COL4'],
    ['Faltantes\nMEX — 2 faltando\nMEX5, MEX6\nBRA · 1\nBRA5', '-MEX5 -MEX6 -BRA5 ?BRA·1'],
    ['Faltantes\nMéxico 20/20\nGrupo C 12/80\nBrasil 19/20\n3\nGrupo D: 1\nUSA 2', '-BRA3 -USA2'],
    ['Faltantes (parte 1/2)\nMEX págs. 8 y 9\nMEX5\nRSA pg: 10—11\nRSA2\n+52 33 12 00 00 11', '-MEX5 -RSA2'],
  ],
  'stickers are not lost as prices, counts or tallies': [
    ['Faltan MEX 3, 4 cada una a 5 pesos', '-MEX3 -MEX4'],
    ['Faltan ARG 1+2+3\nRepetidas MEX 3*4*12', '-ARG1 -ARG2 -ARG3 MEX3+1 MEX4+1 MEX12+1'],
    ['Me faltan\nMéxico (3 y 4)\nBrasil (5)', '-MEX3 -MEX4 -BRA5'],
    ['Me faltan\nBrasil (5)\nMEX 1', '-MEX1 ?Brasil(5)'],
    ['Repetidas\n2x MEX3 3x ARG4\n4 x COL 1', 'MEX3+2 ARG4+3 COL1+4'],
    ['Faltam\nBRA da 3 até a 5', '-BRA3 -BRA4 -BRA5'],
    ['Faltan\nMEX - 3 - 7\nARG - 1-2', '-ARG1 -ARG2 ?MEX-3-7'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
  it.each(cases)('%j', (text, expected, catalog = NATIONAL_TEAMS) => {
    expect(brief(text, catalog)).toBe(expected);
  });
});
