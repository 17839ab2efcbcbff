import { TabHeader } from '../../components/common/TabHeader';

export function PatientListScreen() {
  return <TabHeader title="PatientList" overline="" />;
}
