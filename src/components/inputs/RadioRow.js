import { Row } from '../cards/Row';
import { Icon } from '../text/Icon';

export function RadioRow({ isChosen, ...rowProps }) {
  const mark = isChosen
    ? { name: 'checkmark-circle', tone: 'primary' }
    : { name: 'ellipse-outline', tone: 'muted' };
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isChosen}
      accessory={<Icon size={24} {...mark} />}
    />
  );
}
