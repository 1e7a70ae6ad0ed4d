import type { ComponentProps } from 'react';

import { type IconName, ListRow, Slider, Text } from '../ui';

interface SliderRowProps extends ComponentProps<typeof Slider> {
  icon: IconName;
  description: string;
}

export function SliderRow({ icon, description, ...sliderProps }: SliderRowProps) {
  return (
    <ListRow
      icon={icon}
      title={sliderProps.label}
      description={description}
      accessory={
        <Text variant="label" isBold>
          {sliderProps.valueText}
        </Text>
      }
    >
      <Slider {...sliderProps} />
    </ListRow>
  );
}
