import { describe, expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../../catalogs/starters';
import { readList } from '../read-list';
import { brief, NUMBERED } from '../test-catalogs';

// prettier-ignore
const CODED = [
  ['Código;Nombre;Tengo;Repetidas\nMEX1;Escudo;Sí;0\nMEX2;X;No;0\nMEX3;Y;Sí;2', '-MEX2 =MEX1 MEX3+2'],
  ['code,amount\nMEX1,0\nMEX2,1\nMEX3,3', '-MEX1 =MEX2 MEX3+2'],
  ['sticker,spares\nMEX1,0\nMEX2,1', 'MEX2+1'],
  ['sep=;\ncodigo;cantidad\nMEX1;2', 'MEX1+1'],
  ['codigo,estado,cantidad\nMEX1,repetida,1\nMEX2,repetida,3\nMEX3,falta,0\nMEX4,tengo,1', '-MEX3 =MEX4 MEX1+1 MEX2+2'],
  ['Número de estampa,Cantidad total\nMEX1,2\nMEX2,0', '-MEX2 MEX1+1'],
  ['Sticker No.,Qty owned\nMEX1,2\nMEX2,0\nMEX3,1', '-MEX2 =MEX3 MEX1+1'],
  ['Código da figurinha,Qtd repetidas\nMEX1,2\nMEX2,1', 'MEX1+2 MEX2+1'],
  ['Card,Duplicates\nMEX1,2\nMEX5,3', 'MEX1+2 MEX5+3'],
  ['Clave,Repetidas\nMEX1,2\nMEX5,3', 'MEX1+2 MEX5+3'],
  ['code,number,copies\nMEX,1,2\nARG,17,0', '-ARG17 MEX1+1'],
  ['id,team,number,name,owned,duplicates\n35,Mexico,1,Badge,true,2\n36,Mexico,2,X,false,0', '-MEX2 MEX1+2'],
  ['Faltan,Repetidas\nMEX1,ARG2\nMEX2\nMEX3,', '-MEX1 -MEX2 -MEX3 ARG2+1'],
  ['Faltan\tRepetidas\nMEX1\tARG2\nMEX2\n\tARG3', '-MEX1 -MEX2 ARG2+1 ARG3+1'],
  ['Código,Faltan,Repetidas\nMEX,"1, 2",3\nARG,5,4', '-MEX1 -MEX2 -ARG5 MEX3+1 ARG4+1'],
  ['| Code | Status |\n|---|---|\n| MEX 1 | missing |\n| MEX 2 | duplicate |', '-MEX1 MEX2+1'],
  ['code,status\nMEX1,not owned\nMEX2,no la tengo\nMEX3,repetida x2\nMEX4,sin pegar\nMEX5,Not collected', '-MEX1 -MEX2 -MEX5 MEX3+2 ?MEX4,sinpegar'],
  ['codigo,tengo\nMEX1,x\nMEX2,\nMEX3,✔️', '=MEX1 =MEX3'],
  ['MEX1,2\nMEX2,0\nARG17,3', '?MEX1(2) ?MEX2(0) ?ARG17(3)'],
  ['Repetidas\nMEX1,2\nMEX5,1\nARG17,3\nARG18,1', 'MEX1+2 MEX5+1 ARG17+3 ARG18+1'],
  ['Repetidas\nMEX1\t2\nARG17\t3', 'MEX1+2 ARG17+3'],
  ['codigo,estado,repetidas\nMEX1,falta,2\ncodigo,estado,repetidas\nMEX2,tengo,', '=MEX2 ?MEX1'],
  ['Ya tengo\nEquipo\t1\t2\t3\t4\t5\t6\t7\t8\t9\t10\nMéxico\t1\t0\t2\t\t\nARG\tx\t\t3', '-MEX2 =MEX1 =ARG1 MEX3+1 ARG3+2'],
  ['"Code","Name","Amount"\n"MEX 1","Badge, foil","2"\n"00","Logo","0"', '-00 MEX1+1'],
  ['Seleção;Nº;Situação;Qtd. Repetidas\nBrasil;1;Colada;0\nBrasil;2;Faltando;\nBrasil;3;Repetida;2', '-BRA2 =BRA1 BRA3+2'],
  ['Sticker ID,Have?,No. of spares\nMEX1,Y,2\nMEX2,N,0', '-MEX2 MEX1+2'],
  ['stickerId,status,dupCount\nMEX1,duplicate,2\nMEX2,missing,0\nMEX3,owned,0', '-MEX2 =MEX3 MEX1+2'],
  ['CODIGO,ESTADO,REPETIDAS\nMEX1,REPETIDA,\nMEX2,FALTANTE,\nMEX3,PENDIENTE,\nMEX4,LA TENGO,1', '-MEX2 -MEX3 MEX1+1 MEX4+1'],
  ['code,copies,spares\nMEX1,3,2\nMEX2,0,0\nMEX3,1,0', '-MEX2 =MEX3 MEX1+2'],
  ['code,spare copies\nMEX1,3', 'MEX1+3'],
  ['code,extra\nMEX1,3', 'MEX1+3'],
  ['Estampa #,Total de copias\nMEX1,3', 'MEX1+2'],
  ['code,amount\nMEX1,-1\nMEX2,1.5\nMEX3,2', 'MEX3+1 ?MEX1,-1 ?MEX2,1.5'],
  ['Hola, me faltan estas, y tengo repetidas\nMEX 1, 2, 3', '?2 ?3'],
  ['codigo,estado\nMEX1,falta\n\nRepetidas: ARG 3', '-MEX1 ?Repetidas:ARG3'],
];

// prettier-ignore
const PLAIN = [
  ['number,spares\n4,2\n5,1', '4+2 5+1'],
  ['Faltan;Repetidas\n4;7\n5;\n6', '-4 -5 -6 7+1'],
  ['Repetidas\n12\t2\n13\t1\n40\t3', '12+2 13+1 40+3'],
];

describe('spreadsheets', () => {
  it.each(CODED)('reads %j in an album of teams', (text, expected) => {
    expect(brief(text, NATIONAL_TEAMS)).toBe(expected);
  });

  it.each(PLAIN)('reads %j in an album of plain numbers', (text, expected) => {
    expect(brief(text, NUMBERED)).toBe(expected);
  });

  it('takes counts as the user says, whatever the header', () => {
    const { amounts, counts } = readList('code,amount\nMEX1,3', NATIONAL_TEAMS, {
      counts: 'spares',
    });
    expect([counts, ...amounts.values()]).toEqual(['spares', { copies: 4, exact: true }]);
  });
});
