import type { ReactNode } from 'react';
import { Card } from './card';
import type { IconType } from './icon';
import { Row } from './row';

interface Props {
  icon: IconType;
  message: string;
  action?: ReactNode;
  testID?: string;
}

/** A card that has only one sentence to say. */
export function StatusCard({ icon, message, action, testID }: Props) {
  return (
    <Card testID={testID} padded={false}>
      <Row icon={icon} title={message} trailing={action} />
    </Card>
  );
}
