import type { Controls } from '../phone/controls';
import { Choice } from './fields';
import type { Phone } from './usePhone';

const MEBIBYTE = 1024 ** 2;

type ChoiceName = Exclude<keyof Controls, 'permissions' | 'capacityBytes'>;

// prettier-ignore
const CHOICES: { [Name in ChoiceName]: [label: string, options: [Controls[Name], string][]] } = {
  network: ['Network', [['wifi', 'Wi-Fi'], ['cellular', 'Cellular'], ['none', 'Off']]],
  blockDelayMs: ['Uploads', [[0, 'Fast'], [3000, '3 s a block']]],
  isInCall: ['Phone call', [[false, 'None'], [true, 'In a call']]],
  isCameraTaken: ['Camera', [[false, 'Free'], [true, 'Taken']]],
  isStalled: ['Encoder', [[false, 'Running'], [true, 'Stalled']]],
  heat: ['Heat', [['normal', 'Normal'], ['severe', 'Hot'], ['critical', 'Critical']]],
  gpsQuality: ['GPS', [['track', 'Normal'], ['weak', 'Weak'], ['none', 'No fix']]],
  paddingBytes: ['Clip size', [[0, 'Real'], [20 * MEBIBYTE, '+20 MB'], [90 * MEBIBYTE, '+90 MB']]],
  frameRate: ['Frame rate', [[5, '5'], [12, '12'], [24, '24']]],
  timeOfDay: ['Light', [['day', 'Day'], ['dusk', 'Dusk'], ['night', 'Night']]],
  orientation: ['Orientation', [['portrait', 'Portrait'], ['landscape', 'Landscape']]],
  recorder: ['Recorder', [['android', 'Android'], ['ios', 'iOS']]],
  clockSpeed: ['Speed', [[0, 'Paused'], [1, '1×'], [5, '5×'], [20, '20×']]],
};

interface Props<Name> {
  phone: Phone;
  name: Name;
}

export function ControlChoice<Name extends ChoiceName>({ phone, name }: Props<Name>) {
  const [label, options] = CHOICES[name];
  return (
    <Choice<Controls[Name]>
      label={label}
      value={phone.controls[name]}
      options={options}
      onChange={(value) => phone.simulator.setControls({ [name]: value })}
    />
  );
}
