import { expect, t, test, TRIAL_WALLET } from './support/test';

const DAY_ONE_EXPORT = JSON.stringify({
  metadata: { version: '1.0' },
  entries: [
    { creationDate: '2024-05-04T19:30:00Z', text: 'Moved into the flat by the river.' },
    { creationDate: '2024-05-05T08:10:00Z', text: '' },
  ],
});

const UNREADABLE_FILES = {
  empty: '',
  notUtf8: Buffer.from('\ufeffDear diary', 'utf16le'),
  notJson: 'Dear diary',
  truncated: '{"format": "sotto-export", "entries": [',
  wrongFile: '{"name": "Recipes"}',
  newerVersion: '{"format": "sotto-export", "version": 99}',
};

test.beforeEach(async ({ app }) => {
  await app.launch({ diary: 'sample', wallet: { ...TRIAL_WALLET, credits: 40 } });
  await app.openTab('settings');
});

test('export, delete and restore', async ({ app, capture, device }) => {
  const exportJson = await app.exportDiary();
  await app.tap(t('settings.rows.export'));
  await capture('data', t('backup.export.title'));
  await app.tap(t('backup.file.switch'), 'switch');
  await capture('data-backup-confirmation', t('backup.file.offTitle'));
  await app.tap(t('backup.file.offConfirm'));
  await capture('data-backup-off', t('backup.file.offExplanation'));

  await app.tap(t('backup.wipe.title'));
  await capture('delete', t('backup.wipe.lossTitle'));
  await app.tap(t('backup.wipe.title'));
  await capture('delete-confirmation', t('backup.wipe.confirmMessage'));
  const restoreFiles = await device.overrideService('audioFiles.deleteAllFiles', 'reject');
  await app.tap(t('backup.wipe.confirm'));
  await capture('delete-failed', t('backup.wipe.failedTitle'));
  await device.overrideService('audioFiles.deleteAllFiles', 'hang');
  await app.tap(t('common.tryAgain'));
  await capture('delete-running', t('backup.wipe.working'));
  await restoreFiles();
  await app.relaunch();

  await app.tap(t('backup.offer.link'), 'link');
  await app.importFile(exportJson);
  await capture('restore-result', t('backup.result.title.sotto'));
  await app.tap(t('common.done'));
  const count = JSON.parse(exportJson).entries.length;
  await capture('restore-welcome', t('backup.offer.restored', { count }));
});

test('import results and errors', async ({ app, capture, device }) => {
  await app.tap(t('settings.rows.restore'));
  await capture('restore', t('backup.restore.filesTitle'));
  for (const [code, content] of Object.entries(UNREADABLE_FILES)) {
    await app.importFile(content);
    await capture(`import-error-${code}`, t(`backup.errors.${code}.title`));
    await app.tap(t('common.tryAgain'));
  }

  for (const result of ['dayOne', 'unchanged'] as const) {
    await app.importFile(DAY_ONE_EXPORT);
    await capture(`import-result-${result}`, t(`backup.result.title.${result}`));
    await app.tap(t('common.done'));
    await app.tap(t('settings.rows.restore'));
  }

  await device.overrideService('keyValueStorage.setMany', 'hang');
  await app.importFile(DAY_ONE_EXPORT.replace('river', 'park').replace('2024', '2023'));
  await capture('import-running', t('backup.restore.working'));
});

test('backup found on a new phone', async ({ app, capture, device, page }) => {
  await device.setAppState('background');
  const hasBackupFile = () => sottoDev.services.backupDirectory.hasFile('sotto-backup.json');
  await expect.poll(() => page.evaluate(hasBackupFile)).toBe(true);
  await device.setAppState('active');
  await page.evaluate(() => sottoDev.services.keyValueStorage.clear());
  await page.goto('/');

  await capture('backup-found', t('backup.found.sheetMessage'));
  await app.tap(t('backup.found.open'));
  await capture('backup-found-restore', t('backup.found.cardMessage'));
  await app.tap(t('backup.found.discard'));
  await capture('backup-found-discard', t('backup.found.discardMessage'));
});
