import { UndoBars } from '../components/booking/UndoBars';
import { NotificationEffects } from '../components/notifications/NotificationEffects';
import { QueueUploader } from '../components/readings/QueueUploader';
import { useAccountRefresh } from '../hooks/account/profile';
import { useCurrentRole } from '../hooks/account/session';
import { AddAbsenceScreen } from '../screens/doctor/AddAbsenceScreen';
import { AddSlotsScreen } from '../screens/doctor/AddSlotsScreen';
import { AvailabilityScreen } from '../screens/doctor/AvailabilityScreen';
import { DoctorFormScreen } from '../screens/doctor/DoctorFormScreen';
import { DevicesScreen } from '../screens/patient/DevicesScreen';
import { ImportScreen } from '../screens/patient/ImportScreen';
import { InviteScreen } from '../screens/patient/InviteScreen';
import { PatientFormScreen } from '../screens/patient/PatientFormScreen';
import { RateAppointmentScreen } from '../screens/patient/RateAppointmentScreen';
import { ReadingFormScreen } from '../screens/patient/ReadingFormScreen';
import { RescheduleScreen } from '../screens/patient/RescheduleScreen';
import { SharedWithMeScreen } from '../screens/patient/SharedWithMeScreen';
import { SharingScreen } from '../screens/patient/SharingScreen';
import { AcceptInviteScreen } from '../screens/shared/AcceptInviteScreen';
import { AppointmentDetailScreen } from '../screens/shared/AppointmentDetailScreen';
import { DeleteAccountScreen } from '../screens/shared/DeleteAccountScreen';
import { DoctorProfileScreen } from '../screens/shared/DoctorProfileScreen';
import { NotificationSettingsScreen } from '../screens/shared/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { ReadingDetailScreen } from '../screens/shared/ReadingDetailScreen';
import { ReadingHistoryScreen } from '../screens/shared/ReadingHistoryScreen';
import { SharedPatientScreen } from '../screens/shared/SharedPatientScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, STACK_OPTIONS } from './Stack';

/** The tabs, and above them the screens that open from more than one tab. */
export function MainNavigator() {
  const isDoctor = useCurrentRole() === 'doctor';
  useAccountRefresh();

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="DoctorProfile" component={DoctorProfileScreen} />
        <Stack.Screen
          name="EditProfile"
          component={isDoctor ? DoctorFormScreen : PatientFormScreen}
        />
        <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
        <Stack.Screen name="Reschedule" component={RescheduleScreen} />
        <Stack.Screen name="RateAppointment" component={RateAppointmentScreen} />
        <Stack.Screen name="Availability" component={AvailabilityScreen} />
        <Stack.Screen name="AddSlots" component={AddSlotsScreen} />
        <Stack.Screen name="AddAbsence" component={AddAbsenceScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="ReadingHistory" component={ReadingHistoryScreen} />
        <Stack.Screen name="ReadingDetail" component={ReadingDetailScreen} />
        <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Sharing" component={SharingScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
        <Stack.Screen name="SharedWithMe" component={SharedWithMeScreen} />
        <Stack.Screen name="SharedPatient" component={SharedPatientScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <QueueUploader />
      <UndoBars />
      <NotificationEffects />
    </>
  );
}
