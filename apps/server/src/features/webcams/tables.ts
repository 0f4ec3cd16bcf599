import type { Sighting } from './pictures/sighting';

declare module '../../platform/tables' {
  interface Tables {
    webcam_imports: { operator: string; imported_at: Date; cameras: number };
    webcams: { operator: string; key: string; title: string; lat: number; lon: number; image_url: string };
    webcam_sightings: { camera_id: string; probed_at: Date; sighting: Sighting; bytes: Buffer | null };
  }
}
