import { buildImport, buildImportPreview } from '../factories/imports';
import { createPage } from './FakeApi';

export function createImportHandlers({ imports = [], importPreview = buildImportPreview() }) {
  let storedImports = imports;

  return {
    'GET /imports': () => createPage(storedImports),
    'POST /imports': ({ query }) => {
      if (query.dry_run === 'true') {
        return importPreview;
      }
      const createdImport = buildImport({ file_name: query.file_name });
      storedImports = [createdImport, ...storedImports];
      return { ...importPreview, id: createdImport.id };
    },
    'DELETE /imports/:id': ({ params }) => {
      storedImports = storedImports.filter(({ id }) => id !== params.id);
    },
    'GET /patients/:id/report': ({ query }) => ({ chunks: ['%PDF ', query.range] }),
  };
}
