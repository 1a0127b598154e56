import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../../catalogs/starters';
import { TEAMS } from '../../catalogs/teams';
import { brief } from '../test-catalogs';

const oneOf = (choices) => fc.constantFrom(...choices.split('|'));

const habits = fc.record({
  missing: oneOf('Me faltan|*Faltantes*|Busco|I need|Needs (9)|❌ Faltam|Preciso'),
  duplicates: oneOf('Repetidas|Tengo repetidas|Repes|Swaps (4)|🔁 Duplicates|Para cambiar'),
  afterHeading: oneOf('\n|:\n|: | '),
  name: oneOf('code|flag|es|en|pt'),
  afterTeam: oneOf(' |: |:| - '),
  betweenNumbers: oneOf(', |,| |/|; |. | y | e | and '),
  betweenTeams: oneOf('\n|\r\n\r\n|, |; | / | '),
  count: oneOf(' x#|x#| (#)|*#| (x#)|(#x)| (×#)'),
  noise: oneOf(
    '|Las vendo en $10|llego a las 11:30|Tel. 33 0000 0000|Grupo E|R$ 2,00 cada|50p each',
  ),
  letterCase: oneOf('toString|toUpperCase|toLowerCase'),
});

const teams = fc.uniqueArray(
  fc.record({
    team: fc.constantFrom(...TEAMS),
    list: oneOf('missing|duplicates'),
    spares: fc.dictionary(
      fc.integer({ min: 1, max: 20 }).map(String),
      fc.integer({ min: 1, max: 3 }),
      {
        minKeys: 1,
        maxKeys: 4,
      },
    ),
  }),
  { selector: ({ team }) => team, minLength: 1, maxLength: 6 },
);

function typed(entries, how) {
  const lineOf = ({ team, list, spares }) =>
    (team[how.name] ?? team.names[how.name]) +
    how.afterTeam +
    Object.entries(spares)
      .map(([n, count]) =>
        list === 'missing' || count === 1 ? n : n + how.count.replace('#', count),
      )
      .join(how.betweenNumbers);
  const lists = [...new Set(entries.map(({ list }) => list))].map((list) => {
    const lines = entries.filter((entry) => entry.list === list).map(lineOf);
    return `${how[list]}${how.afterHeading}${lines.join(how.betweenTeams)}\n${how.noise}`;
  });
  return lists.join('\n')[how.letterCase]();
}

it('reads what was meant, under any mix of typing habits', () => {
  fc.assert(
    fc.property(teams, habits, (entries, how) => {
      const meant = entries.flatMap(({ team: { code }, list, spares }) =>
        Object.entries(spares).map(([n, count]) =>
          list === 'missing' ? `-${code}${n}` : `${code}${n}+${count}`,
        ),
      );
      const text = typed(entries, how);
      expect(brief(text, NATIONAL_TEAMS).split(' ').sort(), text).toEqual(meant.sort());
    }),
    { seed: 1, numRuns: 500 },
  );
});
