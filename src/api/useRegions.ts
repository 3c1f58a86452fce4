import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Region } from './generated';

export interface Regions {
  /** Sorted by name in the app's language. Empty until the list has loaded. */
  regions: Region[];
  findRegion: (regionId: string | null | undefined) => Region | undefined;
  getRegionName: (regionId: string) => string;
}

/** Reads the region list that the signed-in app keeps loaded. */
export function useRegions(): Regions {
  const { language } = useTranslation().i18n;
  const items = api.endpoints.listRegions.useQueryState().data?.items;
  return useMemo(() => {
    const getName = (region: Region): string => (language === 'ru' ? region.nameRu : region.name);
    const findRegion: Regions['findRegion'] = regionId =>
      items?.find(region => region.id === regionId);
    return {
      get regions() {
        return [...(items ?? [])].sort((first, second) =>
          getName(first).localeCompare(getName(second)),
        );
      },
      findRegion,
      getRegionName(regionId) {
        const region = findRegion(regionId);
        return region ? getName(region) : '';
      },
    };
  }, [items, language]);
}
