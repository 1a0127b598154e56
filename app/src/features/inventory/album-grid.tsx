import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { groupBySection, type SectionGroup } from '@sticker-trade/core/inventory/sections';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StickerGrid, type StickerGridHandle } from '@/features/catalogs/sticker-grid';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Menu } from '@/ui/menu';
import { Sheet } from '@/ui/sheet';
import { makeStyles, useWide } from '@/ui/theme';
import { useReservedStickers } from '@/features/offers/use-agreed-offers';
import { AlbumCell } from './album-cell';
import { CountEditor } from './count-editor';
import { TeamHeading, TeamLine } from './team-heading';
import { useAlbumActions } from './use-album-actions';
import type { OpenAlbum } from './use-albums';

interface AlbumGridProps extends OpenAlbum {
  groups: readonly SectionGroup[];
  /** The grid goes back to its top when this changes. */
  view: string;
  header: ReactNode;
  empty: ReactElement;
}

/** The tiles, the index of teams, and the sheets that they open. */
export function AlbumGrid({
  album,
  catalog,
  groups,
  view,
  header,
  empty,
}: AlbumGridProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('album');
  const names = useCatalogNames();
  const wide = useWide();
  const grid = useRef<StickerGridHandle>(null);
  const [editing, setEditing] = useState<Sticker>();
  const [marking, setMarking] = useState<SectionGroup>();
  const [jumping, setJumping] = useState(false);
  const { tap, edit, setCopies, markTeam } = useAlbumActions({ album, catalog }, setEditing);
  const reserved = useReservedStickers();
  const albumId = album.id;

  const teams = useMemo(
    () => new Map(groupBySection(catalog).map((group) => [group.section.code, group])),
    [catalog],
  );
  const openIndex = useCallback(() => setJumping(true), []);
  const jump = useCallback(({ section }: SectionGroup) => {
    setJumping(false);
    grid.current?.jumpTo(section.code);
  }, []);
  const renderHeading = useCallback(
    (shown: SectionGroup) => (
      <TeamHeading
        albumId={albumId}
        group={teams.get(shown.section.code) ?? shown}
        onPress={openIndex}
        onMark={setMarking}
      />
    ),
    [albumId, openIndex, teams],
  );
  const renderTile = useCallback(
    (sticker: Sticker, width: number) => (
      <AlbumCell
        {...{ albumId, sticker, width, names }}
        reserved={reserved.has(sticker.id)}
        onTap={tap}
        onEdit={edit}
      />
    ),
    [albumId, edit, names, reserved, tap],
  );

  const index = groups.map((shown) => (
    <TeamLine
      key={shown.section.code}
      albumId={albumId}
      group={teams.get(shown.section.code) ?? shown}
      onPress={jump}
    />
  ));
  return (
    <View style={styles.room}>
      <StickerGrid ref={grid} {...{ groups, view, header, empty, renderHeading, renderTile }} />
      {wide && (
        <ScrollView role="navigation" aria-label={t('jump')} style={styles.index}>
          {index}
        </ScrollView>
      )}
      <Sheet visible={jumping} title={t('jump')} onDismiss={() => setJumping(false)} padded={false}>
        {index}
      </Sheet>
      {marking && (
        <Menu
          visible
          title={names.sectionName(marking.section)}
          onDismiss={() => setMarking(undefined)}
          items={[
            {
              icon: CheckCheck,
              label: t('team.markOwned'),
              subtitle: t('team.markOwnedHint'),
              onPress: () => markTeam(marking, 'owned'),
            },
            {
              icon: Eraser,
              label: t('team.markMissing'),
              danger: true,
              onPress: () => markTeam(marking, 'missing'),
            },
          ]}
        />
      )}
      {editing && (
        <CountEditor
          albumId={albumId}
          sticker={editing}
          reserved={reserved.has(editing.id)}
          onSave={setCopies}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  room: { flex: 1, flexDirection: 'row' },
  index: { flexGrow: 0, width: 264, borderLeftWidth: 1, borderColor: colors.hairline },
}));
