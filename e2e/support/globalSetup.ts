import { getDatabaseUrl } from '../../dev/database';
import { exportPreview } from './previewExport';

export default async function prepareTests(): Promise<void> {
  // Reports a missing DATABASE_URL before the export, which takes about a minute.
  getDatabaseUrl();
  await exportPreview();
}
