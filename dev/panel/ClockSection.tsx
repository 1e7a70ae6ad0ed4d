import dayjs from 'dayjs';

import { INITIAL_CLOCK_OFFSET_MS } from '../phone/SimulatedClock';
import { ControlChoice } from './ControlChoice';
import { ActionButton, Row, Section } from './fields';
import type { Phone } from './usePhone';

export function ClockSection({ phone }: { phone: Phone }) {
  const { clock } = phone.simulator.hardware;
  const offsetMinutes = Math.round(phone.clockOffsetMs / 60_000);
  return (
    <Section title="Clock">
      <ControlChoice phone={phone} name="clockSpeed" />
      <Row label={dayjs(phone.wallClockMs).format('HH:mm:ss')}>
        <ActionButton
          label="Reset"
          action={() => clock.setWallClockMs(Date.now() + INITIAL_CLOCK_OFFSET_MS)}
        />
        {Math.abs(offsetMinutes)} min {offsetMinutes > 0 ? 'ahead' : 'behind'}
      </Row>
    </Section>
  );
}
