import { EXPORT_FILE } from '@sticker-trade/core/my-data/export-file';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useInventory } from '@/features/inventory/use-inventory';
import { saveDownload } from '@/platform/save-download';
import { myDataApi } from './my-data-api';

export function useExport(): UseMutationResult<void, Error, void> {
  const inventory = useInventory();
  return useMutation({
    mutationFn: async () => {
      await inventory.flush();
      await saveDownload(await myDataApi.me.export.$get(), EXPORT_FILE.name, EXPORT_FILE.type);
    },
  });
}
