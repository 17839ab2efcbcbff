import { getCalendars, getLocales } from 'expo-localization';

export const [phoneLocale] = getLocales();
export const [phoneCalendar] = getCalendars();
