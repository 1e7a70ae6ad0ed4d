import type { PermissionName, PermissionStatus } from '../../src/services/platform';
import { Row, Section } from './fields';
import type { Phone } from './usePhone';

const PERMISSIONS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
  ['notifications', 'Notifications'],
];
const STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'blocked'];

export function PermissionSection({ phone: { simulator, controls } }: { phone: Phone }) {
  return (
    <Section title="Permissions">
      {PERMISSIONS.map(([name, label]) => (
        <Row key={name} label={label}>
          <select
            aria-label={`${label} permission`}
            value={controls.permissions[name]}
            onChange={({ target }) =>
              simulator.setControls({
                permissions: { ...controls.permissions, [name]: target.value },
              })
            }
          >
            {STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </Row>
      ))}
    </Section>
  );
}
