import { migrateDatabase } from '../../server/src/db/migrate';
import { importTowns } from '../../server/src/modules/towns/import';
import { createTemplateDatabase } from '../../server/test/support/template-database';

export default function setUpTemplateDatabase() {
  return createTemplateDatabase(async (db) => {
    await migrateDatabase(db);
    await importTowns(db);
  });
}
