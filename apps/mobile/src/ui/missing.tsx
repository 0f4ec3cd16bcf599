import { Loading, Skeleton } from './skeleton';
import { Text } from './text';
import { TYPE_SIZES } from './theme';

interface Props {
  message: string;
  isLoading: boolean;
  /** The room to hold while loading. */
  height?: number;
}

/** Stands in a card whose figures are not there: a skeleton while they may still come, and then the reason. */
export function Missing({ message, isLoading, height = TYPE_SIZES.body.lineHeight }: Props) {
  if (!isLoading) return <Text color="muted">{message}</Text>;
  return (
    <Loading>
      <Skeleton height={height} />
    </Loading>
  );
}
