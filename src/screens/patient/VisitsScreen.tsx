import { TabHeader } from '../../components/common/TabHeader';

export function VisitsScreen() {
  return <TabHeader title="Visits" overline="" />;
}
