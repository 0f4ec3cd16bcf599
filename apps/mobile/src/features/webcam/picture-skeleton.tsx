import { StyleSheet, View } from 'react-native';
import { Loading, Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/theme';
import { PICTURE_SHAPE } from './picture-stack';

/** Holds the room of a picture and of what stands under it. */
export function PictureSkeleton({ footHeight }: { footHeight: number }) {
  return (
    <Loading>
      <View style={PICTURE_SHAPE}>
        <Skeleton height="100%" radius={0} />
      </View>
      <View style={styles.foot}>
        <Skeleton height={footHeight} />
      </View>
    </Loading>
  );
}

const styles = StyleSheet.create({ foot: { paddingHorizontal: space.lg, paddingBottom: space.md } });
