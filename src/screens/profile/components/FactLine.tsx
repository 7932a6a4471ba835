import {Icon, type IconComponent} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';

interface FactLineProps {
  icon: IconComponent;
  text: string;
  color?: 'textMuted' | 'success';
}

export const FactLine = ({icon, text, color = 'textMuted'}: FactLineProps) => (
  <Row gap="sm">
    <Icon icon={icon} size={17} color={color} />
    <Column isFlexible>
      <Text
        variant="caption"
        weight={color === 'success' ? 'bold' : 'medium'}
        color={color}>
        {text}
      </Text>
    </Column>
  </Row>
);
