import { expect, test } from 'vitest';
import { scratchFile } from '../../testing/scratch-file';
import { useServer } from '../../testing/use-server';

const server = useServer();
const load = (content) => server.command('zones', 'import', scratchFile(server, content));
const search = async (text: string) =>
  (await server.guest.ok.get(`/zones?text=${encodeURIComponent(text)}`)).zones;
const geoname = (name, lat, kind = 'P') =>
  [
    1,
    name,
    name,
    '',
    lat,
    -100.5,
    kind,
    'PPL',
    'MX',
    '',
    '99',
    '',
    '',
    '',
    900,
    '',
    0,
    '',
    '',
  ].join('\t');

test('a bundled neighbourhood is found as it is typed, and marked approximate', async () => {
  expect((await search('col. provi'))[0]).toEqual({
    id: 'providencia-guadalajara-jalisco-mexico',
    label: 'Providencia, Guadalajara, Jalisco, Mexico',
    lat: 20.697,
    lng: -103.385,
    approximate: true,
  });
});

test("an operator's CSV adds a zone, and a second one, however saved, corrects it", async () => {
  await load('label,lat,lng\n"Peñitas, Ejemplo",20.5,-103.25\n');
  const [first] = await search('penitas ejemplo');
  expect(first).toMatchObject({ label: 'Peñitas, Ejemplo', lat: 20.5, lng: -103.25 });

  await load(
    '\uFEFFMis zonas\r\n\r\nLongitud;Nombre;Latitud\r\n-103,3;Peñitas, Ejemplo;20,6\r\n;;\r\n',
  );
  expect(await search('penitas ejemplo')).toEqual([{ ...first, lat: 20.6, lng: -103.3 }]);
});

test('a GeoNames country file adds inhabited places, and never moves one', async () => {
  const { out } = await load(
    `${geoname('Villa Muestra', 21.5)}\n${geoname('Cerro Muestra', 21, 'T')}\n${geoname('Villa Muestra2', 22)}\n`,
  );
  expect(out).toContain('1 added or corrected, 0 already known, 2 rows skipped');
  await load(geoname('Villa Muestra', 25));
  expect(await search('villa muestra')).toMatchObject([
    { label: 'Villa Muestra, Mexico', lat: 21.5 },
  ]);
});

test('a postal-code file adds places that their codes find too', async () => {
  const row = (code) => `MX\t${code}\tLomas Prueba\tJalisco\t14\tZapopan\t120\t\t\t20.7\t-103.4\t4`;
  await load(`${row('45998')}\n${row('45999')}\n`);
  for (const text of ['lomas prueba, zapopan', 'CP 45998', '45999']) {
    expect((await search(text))[0].label).toBe('Lomas Prueba, Zapopan, Jalisco, Mexico');
  }
});

test.each([
  [
    'label,lat,lng\nFallida,20,-103\nB,-103,20\n,1,1\nC,1,',
    /Row 3: lat.*\n.*Row 4: the label.*\n.*Row 5: lng/,
  ],
  ['label,lat,lng\nFallida,20,-103\nSol, Río,20,-103', /Row 3: it has more cells/],
  [Buffer.from('label,lat,lng\nFallida,20,-103\nPeña,20,-103', 'latin1'), /not UTF-8/],
  ['name,city\nFallida,Sol', /header label,lat,lng/],
])('a faulty file names the cause and adds nothing: %#', async (content, message) => {
  expect(await load(content)).toMatchObject({ status: 1, error: expect.stringMatching(message) });
  expect(await search('Fallida')).toEqual([]);
});
