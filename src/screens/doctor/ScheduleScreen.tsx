import { TabHeader } from '../../components/common/TabHeader';

export function ScheduleScreen() {
  return <TabHeader title="Schedule" overline="" />;
}
