import { deviceNameField, instantField, sportField } from 'drywake-core';
import { z } from 'zod';

export const deviceSchema = z.object({
  id: z.string(),
  kind: z.enum(['ergometer', 'hr']),
  name: deviceNameField,
  /** Drivers know a machine's quirks by this name, whatever the paddler calls it. */
  advertisedName: z.string(),
  sport: sportField.nullable(),
  lastSeen: instantField,
  preferred: z.boolean(),
});

export const devicesSchema = z.object({ paired: z.array(deviceSchema) });

export type Device = z.output<typeof deviceSchema>;
export type DeviceKind = Device['kind'];
export type DeviceState = z.output<typeof devicesSchema>;

export const initialDevices: DeviceState = { paired: [] };

export function preferredDevice({ paired }: DeviceState, kind: DeviceKind): Device | undefined {
  return paired.find((device) => device.preferred && device.kind === kind);
}
