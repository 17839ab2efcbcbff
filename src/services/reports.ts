import { downloadFile } from './download';
import type { TrendRange } from './schema.generated';

export function downloadReport(
  patientId: string,
  range: TrendRange,
  onChunk: (bytes: Uint8Array) => void,
) {
  return downloadFile(`/patients/${encodeURIComponent(patientId)}/report?range=${range}`, onChunk);
}
