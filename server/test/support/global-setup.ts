import { migrateDatabase } from '../../src/db/migrate.js';
import { createTemplateDatabase } from './template-database.js';

export default function setUpTemplateDatabase() {
  return createTemplateDatabase(migrateDatabase);
}
