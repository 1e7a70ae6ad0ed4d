import { type IconName, ListRow, Switch } from '../ui';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ icon, title, description, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      icon={icon}
      title={title}
      description={description}
      accessory={<Switch label={title} {...switchProps} />}
    />
  );
}
