import type {ReactNode} from 'react';
import {Button} from '../buttons/Button';
import {Text} from '../Text';
import {Column, Row} from './Stack';

interface SectionProps {
  title: string;
  /** `overline` labels a group of rows or chips; `heading` starts content. */
  variant?: 'overline' | 'heading';
  action?: {label: string; onPress: () => void};
  children?: ReactNode;
}

export const Section = ({
  title,
  variant = 'overline',
  action,
  children,
}: SectionProps) => (
  <Column gap="sm">
    <Row gap="md">
      <Column isFlexible>
        <Text
          role="heading"
          variant={variant}
          color={variant === 'overline' ? 'textMuted' : 'text'}>
          {title}
        </Text>
      </Column>
      {action && <Button variant="link" isCompact {...action} />}
    </Row>
    {children}
  </Column>
);
