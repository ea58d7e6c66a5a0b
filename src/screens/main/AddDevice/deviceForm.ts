import { object, string, type InferType } from 'yup';

import {
  createNameSchema,
  optionalNameSchema,
} from '../../../utils/validation';

export const deviceSchema = object({
  name: createNameSchema(),
  room: optionalNameSchema,
  homeId: string().required(),
  groupId: string().nullable().defined(),
});

export type DeviceValues = InferType<typeof deviceSchema>;

export const claimSchema = deviceSchema.shape({
  serial: string().trim().required('Enter the serial number.'),
});
