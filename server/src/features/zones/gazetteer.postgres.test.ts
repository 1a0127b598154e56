import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { signUp } from '../../testing/people';
import { scratchFile } from '../../testing/scratch-file';
import { useServer } from '../../testing/use-server';
import { buildGazetteer } from './build-gazetteer';
import { storeZones } from './store';

const server = useServer();
const search = async (text: string) =>
  (await server.guest.ok.get(`/zones?text=${encodeURIComponent(text)}`)).zones;

beforeAll(async () => {
  const file = scratchFile(server, '');
  await buildGazetteer(file);
  await storeZones(
    server.context.db,
    JSON.parse(gunzipSync(readFileSync(file)).toString()).entries,
  );
}, 120_000);

test.each([
  ['Centro, Guadalajara', 'Centro, Guadalajara, Jalisco, Mexico'],
  ['guadalajara centro', 'Centro, Guadalajara, Jalisco, Mexico'],
  ['Centro, Guadaljara', 'Centro, Guadalajara, Jalisco, Mexico'],
  ['centro morelia', 'Centro, Morelia, Michoacán, Mexico'],
  ['guad', 'Guadalajara, Jalisco, Mexico'],
  ['gualdalajara', 'Guadalajara, Jalisco, Mexico'],
  ['guadlajra', 'Guadalajara, Jalisco, Mexico'],
  ['Guadalajara, España', 'Guadalajara, Castille-La Mancha, Spain'],
  ['CDMX', 'Ciudad de México, CDMX, Mexico'],
  ['SLP', 'San Luis Potosí, San Luis Potosí, Mexico'],
  ['Centro, Qro', 'Centro, Santiago de Querétaro, Querétaro, Mexico'],
  ['CABA', 'Buenos Aires, Buenos Aires F.D., Argentina'],
  ['Mexico City', 'Ciudad de México, CDMX, Mexico'],
  ['roma norte D.F.', 'Roma Norte, Ciudad de México, CDMX, Mexico'],
  ['León, Gto', 'León de los Aldama, Guanajuato, Mexico'],
  ['queretaro', 'Santiago de Querétaro, Querétaro, Mexico'],
  ['Cd. Juárez', 'Ciudad Juárez, Chihuahua, Mexico'],
  ['cuernabaca', 'Cuernavaca, Morelos, Mexico'],
  ['Col. Americana', 'Americana, Guadalajara, Jalisco, Mexico'],
  ['americna, guadalajara', 'Americana, Guadalajara, Jalisco, Mexico'],
  ['Chapalita, Zapopan', 'Chapalita, Guadalajara, Jalisco, Mexico'],
  ['Chapalita', 'Chapalita, Guadalajara, Jalisco, Mexico'],
  ['Chapala', 'Chapala, Jalisco, Mexico'],
  ['Colonia Inventada, Guadalajara', 'Guadalajara, Jalisco, Mexico'],
  ['Londres', 'London, England, United Kingdom'],
  ['Houston TX', 'Houston, Texas, United States'],
])('"%s" offers %s first', async (text, label) => {
  expect((await search(text))[0]?.label).toBe(label);
});

test('junk rows are left out, and nonsense finds nothing', async () => {
  expect((await search('Zapopan')).map(({ label }) => label).join()).not.toContain('Zapopan2');
  for (const text of ['', ' , ', 'xqzwvk', 'Nowhereland', "%_'\\"])
    expect(await search(text)).toEqual([]);
});

test('the centre of any city can be picked', async () => {
  const [[city], [centre]] = [await search('Morelia'), await search('Centro, Morelia')];
  expect([centre.lat, centre.lng]).toEqual([city.lat, city.lng]);
  const me = await signUp(server, { zoneId: centre.id });
  expect((await me.ok.get('/me')).zoneLabel).toBe('Centro, Morelia, Michoacán, Mexico');
});
