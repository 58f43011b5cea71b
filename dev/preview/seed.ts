import {saveRecords} from 'data/records/thunks';
import {updateSettings, type Settings} from 'data/settings/slice';
import {createAppStore} from 'data/store';
import type {RecordData, RecordType} from 'domain/records/schemas';
import type {AppServices} from 'services/types';
import {createSampleRecords, type SampleSize} from '../sampleRecords';

export type SeedRecords = {
  [Type in RecordType]?: (RecordData<Type> & {id?: string})[];
};

/** Data that the preview stores once, before the app's next start. */
export interface Seed {
  sampleSize?: SampleSize;
  records?: SeedRecords;
  settings?: Partial<Settings>;
}

export async function applySeed(
  seed: Seed,
  services: AppServices,
): Promise<void> {
  const store = createAppStore(services);
  await store.waitUntilLoaded();
  const sampleRecords = seed.sampleSize
    ? createSampleRecords(seed.sampleSize, services.clock.getNow())
    : {};
  for (const records of [sampleRecords, seed.records ?? {}]) {
    for (const type of Object.keys(records) as RecordType[]) {
      store.dispatch(saveRecords(type, records[type] ?? []));
    }
  }
  store.dispatch(updateSettings(seed.settings ?? {}));
  await store.flush();
}
