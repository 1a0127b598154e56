import type { BlockPage } from '@sticker-trade/core/blocks/block';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openReport } from '@/features/moderation/open-report';
import { formatDate } from '@/i18n/format';
import { json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { usePages } from '@/platform/use-pages';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ShowMore } from '@/ui/show-more';
import { EmptyState } from '@/ui/states';
import { blocksApi } from './use-block';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('chats');
  const query = usePages(['blocks'], (cursor): Promise<BlockPage> =>
    json(blocksApi.blocks.$get({ query: { cursor } })),
  );
  const unblock = useMutation({
    mutationFn: (id: string) => json(blocksApi.blocks[':id'].$delete({ param: { id } })),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return (
    <Screen title={t('blocked.title')}>
      <QueryView query={query}>
        {({ pages }) => {
          const people = pages.flatMap((page) => page.blocks);
          if (people.length === 0) {
            return (
              <EmptyState icon={ShieldCheck} title={t('blocked.none')} message={t('blocked.how')} />
            );
          }
          return (
            <>
              <RowGroup>
                {people.map(({ userId, displayName: name, createdAt }) => (
                  <ListRow
                    key={userId}
                    title={name}
                    subtitle={formatDate(createdAt)}
                    right={
                      <>
                        <IconButton
                          icon={Flag}
                          color="quiet"
                          label={t('blocked.reportNamed', { name })}
                          onPress={() => openReport({ kind: 'collector', id: userId })}
                        />
                        <Button
                          compact
                          kind="outline"
                          label={t('blocked.unblock')}
                          aria-label={t('blocked.unblockNamed', { name })}
                          loading={unblock.isPending && unblock.variables === userId}
                          onPress={() => unblock.mutate(userId)}
                        />
                      </>
                    }
                  />
                ))}
              </RowGroup>
              <ShowMore query={query} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
