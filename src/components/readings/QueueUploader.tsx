import { useDeviceRefresh } from '../../hooks/devices/pairedDevices';
import { useAutomaticUpload } from '../../hooks/readings/uploadQueue';

/** A component of its own, so that changes of the queue do not re-render the navigator. */
export function QueueUploader() {
  useAutomaticUpload();
  // A meter that another phone paired can then sync offline.
  useDeviceRefresh();
  return null;
}
