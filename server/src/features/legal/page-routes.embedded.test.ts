import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

const server = useServer({
  env: {
    OPERATOR_NAME: 'Gómez & <b>Hijos</b>',
    OPERATOR_EMAIL: 'hola@example.test',
    OPERATOR_ADDRESS: '"Calle" <i>1</i>',
  },
});

async function read(path, language) {
  const reply = await fetch(server.url + path, { headers: { 'Accept-Language': language } });
  expect(reply.status).toBe(200);
  return reply.text();
}

test.each([
  ['/terms', 'fr', 'Terms of use'],
  ['/terms', 'fr, es-MX;q=0.9, en;q=0.5', 'Términos de uso'],
  ['/privacy?lang=en', 'es', 'Privacy notice'],
  ['/privacy?lang=es', 'en', 'Aviso de privacidad'],
])(
  '%s for a reader of %s is "%s", and names the operator as text',
  async (path, language, title) => {
    const text = await read(path, language);
    expect(text).toContain(`<h1>${title}</h1>`);
    expect(text).toContain('Gómez &amp; &lt;b&gt;Hijos');
    expect(text).toContain('&quot;Calle&quot; &lt;i&gt;1');
    expect(text).toContain('href="mailto:hola@example.test"');
    expect(text).not.toMatch(/<[bi]>|undefined|>false|RevenueCat|Google Play/);
  },
);

test.each([TERMS, PRIVACY])(
  'both languages make the same points, with the same figures',
  (texts) => {
    const outline = (language, stores) =>
      texts[language]({ operator: '', stores }).sections.map(({ id, points }) => [
        id,
        points.map((point) => point && String(point).match(/\d+/g)),
      ]);
    for (const stores of [true, false])
      expect(outline('es', stores)).toEqual(outline('en', stores));
    expect(outline('en', true)).not.toEqual(outline('en', false));
  },
);
