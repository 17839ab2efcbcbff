import { TabHeader } from '../../components/common/TabHeader';

export function HealthScreen() {
  return <TabHeader title="Health" overline="" />;
}
