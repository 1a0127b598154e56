/** Only the World Cup album's packet is known. Other albums are taken to hold the customary five. */
export function packetSizeOf(catalogId: string): number {
  return catalogId === 'national-teams' ? 7 : 5;
}

/** The chance of each number of new stickers in one packet, drawn without repeats. */
function oddsOfNew(total: number, missing: number, packetSize: number): number[] {
  let odds = [1];
  for (let drawn = 0; drawn < packetSize; drawn += 1) {
    const chance = (found: number): number => Math.max(0, missing - found) / (total - drawn);
    odds = [...odds, 0].map(
      (odd, found, before) =>
        odd * (1 - chance(found)) + (before[found - 1] ?? 0) * chance(found - 1),
    );
  }
  return odds;
}

/**
 * The packets that finishing alone takes on average, when every sticker is equally common and no
 * packet holds the same one twice. Exact: each count builds on those with fewer missing.
 */
export function expectedPackets(total: number, missing: number, packetSize: number): number {
  const expected = [0];
  for (let left = 1; left <= Math.min(missing, total); left += 1) {
    const [none = 0, ...some] = oddsOfNew(total, left, Math.min(packetSize, total));
    const onward = some.reduce(
      (sum, odd, index) => sum + odd * (expected[left - index - 1] ?? 0),
      0,
    );
    expected.push((1 + onward) / (1 - none));
  }
  return expected.at(-1) ?? 0;
}

/** How many more packets would lie ahead if the stickers gained by trading were still missing. */
export function packetsSaved(
  total: number,
  missing: number,
  gained: number,
  packetSize: number,
): number {
  const without = expectedPackets(total, missing + gained, packetSize);
  return without - expectedPackets(total, missing, packetSize);
}
