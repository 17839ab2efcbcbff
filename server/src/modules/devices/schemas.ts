import { z } from 'zod';
import { createTextSchema, instantInputSchema, instantOutputSchema } from '../../http/schemas.js';
import { deviceKindEnum, deviceMakerEnum } from './tables.js';

const deviceMakerSchema = z.enum(deviceMakerEnum.enumValues).meta({ id: 'DeviceMaker' });
const deviceKindSchema = z.enum(deviceKindEnum.enumValues).meta({ id: 'DeviceKind' });

export const deviceSchema = z
  .object({
    id: z.string(),
    maker: deviceMakerSchema,
    kind: deviceKindSchema,
    model: z.string(),
    ble_id: z.string(),
    serial_number: z.string().nullable(),
    user_number: z.number().nullable(),
    last_sync_at: instantOutputSchema.nullable(),
    last_record_index: z.number().nullable(),
    recent_reading_ids: z.array(z.string()).describe('Newest first, including deleted readings.'),
  })
  .meta({ id: 'Device' });

export const deviceInputSchema = z
  .object({
    maker: deviceMakerSchema,
    kind: deviceKindSchema,
    model: createTextSchema(100).min(1),
    ble_id: createTextSchema(100).min(1),
    serial_number: createTextSchema(100).nullish(),
    user_number: z.int().min(0).max(255).nullish(),
    last_sync_at: instantInputSchema.nullish(),
    last_record_index: z.int32().min(0).nullish(),
  })
  .meta({ id: 'DeviceInput', description: 'An omitted optional field keeps its stored value.' });
export type DeviceInput = z.output<typeof deviceInputSchema>;
