import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useRef } from 'react';
import { downloadReport } from '../../services/reports';
import type { TrendRange } from '../../services/schema.generated';
import { uploadQueue } from '../../store/uploadQueue/thunks';
import { useIsCurrentUser } from '../account/session';
import { useAppDispatch } from '../common/store';
import { useFileDownload } from '../common/useFileDownload';

/** Downloads a patient's PDF report and shares it, unless the caller has unmounted by then. */
export function useReportSharing(patientId: string) {
  const dispatch = useAppDispatch();
  const downloadToFile = useFileDownload();
  const isOwner = useIsCurrentUser(patientId);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: async (range: TrendRange) => {
      if (isOwner) {
        await dispatch(uploadQueue());
      }
      // With the time in its name, a report cannot replace one that another app has yet to read.
      const fileName = `wellnear-report-${lightFormat(Date.now(), 'yyyy-MM-dd-HHmmss')}.pdf`;
      const { file } = await downloadToFile(fileName, 'application/pdf', (onChunk) =>
        downloadReport(patientId, range, onChunk),
      );
      if (isMountedRef.current) {
        await file.openShareSheet();
      } else {
        file.deleteFile();
      }
    },
  });
}
