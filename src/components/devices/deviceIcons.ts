import { KIND_ICONS } from '../readings/readingAppearance';

export const DEVICE_ICONS = { glucometer: KIND_ICONS.glucose, bp_monitor: KIND_ICONS.bp };
