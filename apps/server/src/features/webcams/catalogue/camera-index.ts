import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { type Camera, type Cameras, REACH_KM } from '../camera';

/** Cameras crowd along roads, where small leaves spare most of the distance sums. */
const LEAF_SIZE = 16;

function nearestAmong(cameras: Camera[]): Cameras['near'] {
  const tree = new KDBush(cameras.length, LEAF_SIZE);
  for (const { lat, lon } of cameras) tree.add(lon, lat);
  tree.finish();
  return ({ lat, lon }, most) => around(tree, lon, lat, most, REACH_KM).map((index) => cameras[index] as Camera);
}

/** Of two cameras with one id, the later stands. */
export function indexCameras(cameras: Camera[]): Cameras {
  const byId = new Map(cameras.map((camera) => [camera.id, camera]));
  const standing = [...byId.values()];
  const usual = nearestAmong(standing.filter(({ operator }) => !operator.lastResort));
  const lastResort = nearestAmong(standing.filter(({ operator }) => operator.lastResort));
  return {
    byId: (id) => byId.get(id),
    near(position, most) {
      const found = usual(position, most);
      return found.length < most ? found.concat(lastResort(position, most - found.length)) : found;
    },
  };
}
