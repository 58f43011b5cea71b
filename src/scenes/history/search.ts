import {weakMapMemoize} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import {findDrill} from 'domain/drills/catalogue';
import type {HistoryEntry} from 'domain/history/entries';
import type {SystemId} from 'domain/systems/systemIds';
import {foldText} from 'i18n/foldText';

/** Skips an id that only a later release knows. */
export function listDrillNames(drillIds: string[], t: TFunction): string[] {
  return drillIds.flatMap(drillId => {
    const drill = findDrill(drillId);
    return drill ? t(`drills.${drill.id}.name`) : [];
  });
}

/** Returns a function that keeps the entries containing every word of `query`. */
export function createSearch(
  t: TFunction,
): (entries: HistoryEntry[], query: string) => HistoryEntry[] {
  // Normalising is a slow native call on Hermes, and the same texts recur.
  const foldOnce = weakMapMemoize(foldText);
  const foldDrillName = weakMapMemoize((drillId: string) =>
    foldText(listDrillNames([drillId], t).join('')),
  );
  const foldSystemName = weakMapMemoize((systemId: SystemId | null) =>
    systemId ? foldText(t(`common.systems.${systemId}`)) : '',
  );
  const getSearchText = ({record, type}: HistoryEntry): string =>
    (type === 'game'
      ? [
          foldOnce(record.opponent),
          ...record.linkedDrillIds.map(id => foldDrillName(id)),
        ]
      : [foldOnce(record.note), foldSystemName(record.systemId)]
    ).join(' ');
  const listTexts = weakMapMemoize((entries: HistoryEntry[]) =>
    entries.map(getSearchText),
  );

  return (entries, query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return entries;
    }
    const texts = listTexts(entries);
    return entries.filter((_entry, index) =>
      words.every(word => texts[index].includes(word)),
    );
  };
}
