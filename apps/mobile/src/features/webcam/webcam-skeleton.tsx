import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Loading, Skeleton } from '../../ui/skeleton';
import { space, TYPE_SIZES } from '../../ui/theme';
import { PICTURE_SHAPE } from './picture-stack';

export function WebcamSkeleton() {
  return (
    <Card padded={false}>
      <Loading>
        <View style={PICTURE_SHAPE}>
          <Skeleton height="100%" radius={0} />
        </View>
        <View style={styles.caption}>
          <Skeleton height={TYPE_SIZES.body.lineHeight} width="60%" />
        </View>
      </Loading>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: space.lg, paddingBottom: space.md } });
