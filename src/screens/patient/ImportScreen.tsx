import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { EarlierImportCard } from '../../components/imports/EarlierImportCard';
import { FileImport } from '../../components/imports/FileImport';
import { ImportIntro } from '../../components/imports/ImportIntro';
import { usePickCsvFile } from '../../hooks/imports/fileImport';
import { useImports } from '../../hooks/imports/history';

export function ImportScreen() {
  const { t } = useTranslation();
  const importsQuery = useImports();
  const { data: file, mutate: pickFile, reset, submittedAt, isPending, isError } = usePickCsvFile();

  if (file?.bytes !== undefined) {
    return (
      <FileImport
        key={submittedAt}
        file={{ name: file.name, bytes: file.bytes }}
        onPickFile={pickFile}
        onClose={reset}
      />
    );
  }

  const isTooLarge = file !== undefined;
  const failure = isTooLarge ? 'tooLarge' : 'unreadable';
  const footer = (
    <>
      {(isTooLarge || isError) && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t(`imports.${failure}.title`)}
          message={t(`imports.${failure}.message`)}
        />
      )}
      <Button
        label={t('imports.chooseFile')}
        icon="document-text-outline"
        isLoading={isPending}
        onPress={pickFile}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('imports.title')} />} footer={footer}>
      <PagedList
        query={importsQuery}
        renderItem={(item) => <EarlierImportCard item={item} />}
        emptyState={null}
        header={
          <>
            <ImportIntro />
            {importsQuery.data?.length !== 0 && (
              <SectionHeading title={t('imports.history.title')} />
            )}
          </>
        }
      />
    </Screen>
  );
}
