import { StackHeader } from '../../components/common/StackHeader';

export function DevicesScreen() {
  return <StackHeader title="Devices" />;
}
