import {useState} from 'react';
import {showToast} from 'components/Toast';
import {getCalendarDate} from 'domain/records/calendarDate';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import type {ImportResponse} from 'services/api/types';
import {useServices} from 'services/ServicesContext';
import {useSyncClient} from 'services/sync/SyncContext';
import {useExclusiveTask} from './useExclusiveTask';

type SheetName = 'failedRecords' | 'signOut' | 'delete';
type TaskName = 'export' | 'restore' | 'delete';

interface AccountViewModel {
  openSheet: SheetName | null;
  setOpenSheet(name: SheetName | null): void;
  activeTask: TaskName | null;
  exportRecords(): void;
  restoreRecords(): void;
  signOut(): void;
  deleteAccount(): void;
}

export function useAccountViewModel(): AccountViewModel {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {clock, files} = useServices();
  const client = useSyncClient();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const {activeTask, runTask} = useExclusiveTask<TaskName>(message => {
    setOpenSheet(null);
    showToast('error', message);
  });

  async function exportRecords(): Promise<void> {
    const content = await client.exportAccount();
    const fileName = `railsight-${getCalendarDate(clock.getNow())}.json`;
    if (await files.saveJsonFile(fileName, content)) {
      showToast('success', t('account.export.done'));
    }
  }

  function showRestoreResult(result: ImportResponse): void {
    const count = result.restoredCount;
    const restored = formatNumber(count);
    if (result.rejectedCount > 0) {
      const rejected = formatNumber(result.rejectedCount);
      showToast('error', t('account.restore.partial', {restored, rejected}));
    } else if (count === 0) {
      showToast('info', t('account.restore.unchanged'));
    } else {
      showToast('success', t('account.restore.done', {count, restored}));
    }
  }

  async function restoreRecords(): Promise<void> {
    const file = await files.pickJsonFile();
    if (file !== null) {
      showRestoreResult(await client.importAccount(file));
    }
  }

  async function deleteAccount(): Promise<void> {
    await client.deleteAccount();
    showToast('success', t('account.delete.done'));
  }

  return {
    openSheet,
    setOpenSheet,
    activeTask,
    exportRecords: () => runTask('export', exportRecords),
    restoreRecords: () => runTask('restore', restoreRecords),
    signOut: () => client.signOut(),
    deleteAccount: () => runTask('delete', deleteAccount),
  };
}
